import type { ReactElement } from "react";
import { StyleSheet, Text, type StyleProp, type ViewStyle } from "react-native";
import { Banner } from "react-native-paper";

import { radius, size, spacing, tintColor, typography, useThemeColors } from "@/theme";

interface NoticeBannerProps {
  message: string;
  tone?: "information" | "warning";
  actions?: readonly { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  message,
  tone = "information",
  actions = [],
  style,
}: NoticeBannerProps): ReactElement {
  const colors = useThemeColors();
  const backgroundColor =
    tone === "warning" ? tintColor(colors.highlight, 0.4) : tintColor(colors.primary, 0.1);
  const bannerActions = actions.map(({ label, onPress }, index) => {
    const isPrimary = index === actions.length - 1;
    return {
      label,
      onPress: () => onPress(),
      buttonColor: isPrimary ? colors.primary : undefined,
      textColor: isPrimary ? colors.onPrimary : colors.textPrimary,
      labelStyle: typography.pill,
      style: styles.action,
      contentStyle: styles.actionContent,
    };
  });

  return (
    <Banner
      visible
      elevation={0}
      actions={bannerActions}
      style={[styles.banner, { backgroundColor }, style]}
      contentStyle={styles.content}
    >
      <Text style={typography.smallBody}>{message}</Text>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.menu },
  // Negative margins cancel Paper's own, which suit a full-width banner.
  content: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  action: {
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
    marginRight: spacing.sm,
    borderRadius: radius.round,
  },
  actionContent: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
});
