import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import type { IconName } from "@/components/primitives/Icon";
import { radius, spacing } from "@/theme";

import { StatusView } from "./StatusView";

interface ProgressViewProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ProgressView({ icon, title, progress, onCancel }: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView graphic={icon} title={title} message={t("common.keepOpen")}>
      <View style={styles.bar}>
        <ProgressBar accessibilityLabel={title} progress={progress} style={styles.bar} />
      </View>
      <AppText variant="metadata" color="textTertiary" isCentered style={styles.percentage}>
        {t("common.percentage", { percentage: Math.floor(progress * 100) })}
      </AppText>
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.round },
  percentage: { marginBottom: spacing.lg },
});
