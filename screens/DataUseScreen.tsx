import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { BottomInset } from "@/components/shared/BottomInset";
import { IconTile } from "@/components/shared/IconTile";
import { Screen } from "@/components/shared/Screen";
import { BackHeader } from "@/features/shell/BackHeader";
import { readingColumn, spacing } from "@/theme";

const TOPICS = [
  { key: "storage", icon: "phone-portrait-outline" },
  { key: "recognition", icon: "scan-outline" },
  { key: "bookSearch", icon: "globe-outline" },
  { key: "cloudBackup", icon: "cloud-offline-outline" },
  { key: "files", icon: "folder-outline" },
] as const;

export function DataUseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("settings.device.dataUse")} />
      <ScrollView contentContainerStyle={readingColumn}>
        <AppText role="heading" variant="heading" style={styles.headline}>
          {t("settings.dataUse.headline")}
        </AppText>
        <AppText color="textSecondary">{t("settings.dataUse.summary")}</AppText>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} style={styles.topic}>
            <IconTile icon={icon} />
            <View style={styles.topicTexts}>
              <AppText role="heading" variant="button">
                {t(`settings.dataUse.${key}.title`)}
              </AppText>
              <AppText variant="smallBody" color="textSecondary">
                {t(`settings.dataUse.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: spacing.xl, marginBottom: spacing.sm },
  topic: { flexDirection: "row", gap: spacing.lg, marginTop: spacing.xl },
  topicTexts: { flex: 1, gap: spacing.xxs },
});
