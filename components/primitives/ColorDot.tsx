import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/theme";

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round },
});
