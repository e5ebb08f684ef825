import { useTranslation } from "react-i18next";

import { useSettings } from "@/features/library/LibraryContext";
import { formatDate } from "@/i18n/formatters";

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  if (lastBackupAt === null) return t("settings.library.noBackup");
  return t("settings.library.lastBackup", { date: formatDate(t, lastBackupAt, "short") });
}
