import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { createStylesHook, spacing } from "@/theme";

interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, icon, style }: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.heading, style]}>
      {icon && <Icon name={icon} size={16} color="textTertiary" />}
      <AppText role="heading" variant="overline" color="textTertiary" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
