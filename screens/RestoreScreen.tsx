import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { RestoreFlow } from "@/features/backup/RestoreFlow";
import { BackHeader } from "@/features/shell/BackHeader";

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("backup.restore.title")} />
      <RestoreFlow />
    </Screen>
  );
}
