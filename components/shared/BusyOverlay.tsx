import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { LiveText } from "@/components/primitives/LiveText";
import { createStylesHook, radius, spacing, useThemeColors } from "@/theme";

/** Covers its parent and blocks touches during a short operation. */
export function BusyOverlay({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View accessibilityViewIsModal style={styles.overlay}>
      <View style={styles.panel}>
        <ActivityIndicator size="large" color={colors.primary} />
        <LiveText variant="label">{label}</LiveText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.backdrop,
  },
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
