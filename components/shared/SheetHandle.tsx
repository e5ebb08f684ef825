import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { createStylesHook, radius, spacing } from "@/theme";

export function SheetHandle({ onSwipeDown }: { onSwipeDown: () => void }): ReactElement {
  const styles = useStyles();
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.xl)
    .onStart(() => onSwipeDown());
  return (
    <GestureDetector gesture={swipeDown}>
      <View style={styles.area}>
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.lg },
  handle: {
    width: 40,
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
}));
