import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { QueryView } from "@/features/library/QueryView";
import { CancelHeader } from "@/features/shell/CancelHeader";
import { EditSourceForm } from "@/features/source/EditSourceForm";
import { useSourceContents } from "@/features/source/useSourceContents";
import type { ScreenProps } from "@/navigation/types";

export function EditSourceScreen({ route }: ScreenProps<"EditSource">): ReactElement {
  const { t } = useTranslation();
  const query = useSourceContents(route.params.sourceId);
  return (
    <Screen>
      <CancelHeader title={t("sources.form.editTitle")} />
      <QueryView query={query}>
        {({ source }) => <EditSourceForm source={source} params={route.params} />}
      </QueryView>
    </Screen>
  );
}
