import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, createStylesHook, spacing } from "@/theme";

import { DoubleTapGuard } from "./DoubleTapGuard";

interface BottomBarProps {
  /** Lays the children side by side, wrapping when they do not fit. */
  isRow?: boolean;
  children: ReactNode;
}

export function BottomBar({ isRow = false, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[styles.content, isRow && styles.row]}>{children}</View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: "row", flexWrap: "wrap" },
}));
