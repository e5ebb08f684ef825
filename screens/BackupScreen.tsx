import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { BackupFlow } from "@/features/backup/BackupFlow";
import { BackHeader } from "@/features/shell/BackHeader";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("backup.create.title")} />
      <BackupFlow />
    </Screen>
  );
}
