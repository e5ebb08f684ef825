import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RetryView } from "@/components/shared/RetryView";
import { Skeleton } from "@/components/shared/Skeleton";
import { StatusView } from "@/components/shared/StatusView";

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data | null>, "data" | "isError"> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, failed or deleted (null) state of `query`, and otherwise its data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  // Data wins over a failed refresh, so that a form in `children` keeps what the user typed.
  if (query.data === null)
    return <StatusView graphic="trash-outline" title={t("common.notFound")} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return skeleton;
  return (
    <RetryView
      title={t("common.loadError.title")}
      message={t("common.loadError.message")}
      onRetry={query.refetch}
    />
  );
}
