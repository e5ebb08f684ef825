import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { formatDate } from "@/i18n/formatters";
import { contentColumn, spacing } from "@/theme";

import { ContentCountList } from "./ContentCountList";
import { MergeChangeList } from "./MergeChangeList";
import type { RestorePreview } from "./prepareRestore";

interface RestorePreviewViewProps {
  preview: RestorePreview;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function RestorePreviewView({
  preview: { changes, counts, createdAt, isReplacement, skipsDraft },
  onConfirm,
  onChooseFile,
}: RestorePreviewViewProps): ReactElement {
  const { t } = useTranslation();
  const mode = isReplacement ? "replace" : "merge";
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <AppText role="heading" variant="heading">
            {t("backup.restore.previewTitle", { date: formatDate(t, createdAt, "long") })}
          </AppText>
          <AppText color="textSecondary">{t(`backup.restore.${mode}Message`)}</AppText>
          {skipsDraft && <NoticeBanner tone="warning" message={t("backup.restore.skippedDraft")} />}
          {counts.missingImageCount > 0 && (
            <NoticeBanner
              tone="warning"
              message={t("backup.restore.missingImages", { count: counts.missingImageCount })}
            />
          )}
        </View>
        {!isReplacement && (
          <>
            <SectionHeading title={t("backup.restore.changesHeading")} />
            <MergeChangeList changes={changes} />
          </>
        )}
        <SectionHeading title={t("backup.restore.contentsHeading")} />
        <ContentCountList counts={counts} />
      </ScrollView>
      <BottomBar>
        <Button label={t(`backup.restore.${mode}Action`)} onPress={onConfirm} />
        <Button
          variant="text"
          label={t("backup.restore.chooseAnotherFile")}
          onPress={onChooseFile}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  summary: { gap: spacing.md },
});
