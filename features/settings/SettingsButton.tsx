import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives/IconButton";
import { useIsBackupOverdue } from "@/features/backup/useIsBackupOverdue";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isBackupOverdue = useIsBackupOverdue();
  return (
    <IconButton
      icon="settings-outline"
      label={t(isBackupOverdue ? "settings.titleWithBackupDue" : "settings.title")}
      hasBadge={isBackupOverdue}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
