import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { BottomInset } from "@/components/shared/BottomInset";
import { Screen } from "@/components/shared/Screen";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { DeviceSection } from "@/features/settings/DeviceSection";
import { LibrarySection } from "@/features/settings/LibrarySection";
import { PreferenceSections } from "@/features/settings/PreferenceSections";
import { BackHeader } from "@/features/shell/BackHeader";
import { contentColumn, spacing } from "@/theme";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader title={t("settings.title")} />
      <ScrollView contentContainerStyle={styles.content}>
        <LibrarySection />
        <PreferenceSections />
        <DeviceSection />
        <SectionHeading title={t("settings.copyright")} />
        <AppText variant="smallBody" color="textSecondary">
          {t("common.copyrightNotice")}
        </AppText>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingHorizontal: spacing.lg },
});
