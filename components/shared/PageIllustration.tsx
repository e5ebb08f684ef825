import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook, radius, shadow, spacing } from "@/theme";

const LINES = [
  { width: "100%", isHighlighted: false },
  { width: "100%", isHighlighted: false },
  { width: "100%", isHighlighted: true },
  { width: "60%", isHighlighted: true },
  { width: "100%", isHighlighted: false },
  { width: "45%", isHighlighted: false },
] as const;

export function PageIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {LINES.map(({ width, isHighlighted }, index) => (
        <View key={index} style={[styles.line, isHighlighted && styles.highlighted, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    width: 112,
    height: 138,
    justifyContent: "space-evenly",
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.menu,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadow.soft,
    transform: [{ rotate: "-4deg" }],
  },
  line: {
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.controlBackground,
  },
  highlighted: { backgroundColor: colors.marker },
}));
