import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { ExportFlow } from "@/features/export/ExportFlow";
import { BackHeader } from "@/features/shell/BackHeader";
import type { ScreenProps } from "@/navigation/types";

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("export.title")} />
      <ExportFlow bookId={route.params.bookId} />
    </Screen>
  );
}
