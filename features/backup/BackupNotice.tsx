import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { hasMinPhraseCount } from "@/database/backup/reminders";
import { useSettings } from "@/features/library/LibraryContext";
import { saveSettings } from "@/features/library/saveSettings";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { spacing } from "@/theme";

const MIN_PHRASE_COUNT = 5;

/** Says that the phone's cloud backup omits the library, until the user answers or backs up. */
export function BackupNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { backupNoticeShown, lastBackupAt } = useSettings();
  const settingsMutation = useLibraryMutation(saveSettings);
  const { data: hasEnoughPhrases } = useLibraryQuery(["hasMinPhraseCount"], (handle) =>
    hasMinPhraseCount(handle, MIN_PHRASE_COUNT),
  );
  if (backupNoticeShown || lastBackupAt !== null || !hasEnoughPhrases) return null;

  function dismissNotice(): void {
    void settingsMutation.run({ backupNoticeShown: true });
  }

  function handleBackUp(): void {
    dismissNotice();
    navigation.navigate("Backup");
  }

  return (
    <NoticeBanner
      message={t("backup.notice.message")}
      actions={[
        { label: t("common.notNow"), onPress: dismissNotice },
        { label: t("backup.notice.action"), onPress: handleBackUp },
      ]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
