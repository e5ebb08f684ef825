import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { ImportFlow } from "@/features/import/ImportFlow";
import { BackHeader } from "@/features/shell/BackHeader";

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("import.title")} />
      <ImportFlow />
    </Screen>
  );
}
