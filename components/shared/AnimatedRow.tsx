import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";

import { createStylesHook, spacing } from "@/theme";
import { startTransition, useTransitionDuration, useTransitionProgress } from "@/theme/motion";

interface AnimatedRowProps {
  itemId: string;
  index: number;
  children: ReactNode;
}

/** A divided list row that fades in, and slides when a row above it is added or removed. */
export function AnimatedRow({ itemId, index, children }: AnimatedRowProps): ReactElement {
  const styles = useStyles();
  const duration = useTransitionDuration();
  const opacity = useTransitionProgress(true);
  const [translateY] = useState(() => new Animated.Value(0));
  const previousRef = useRef({ itemId, index });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, index };
    // A different itemId means that the list recycled this row while scrolling.
    if (previous.itemId !== itemId || previous.index === index) return;
    translateY.setValue(Math.sign(previous.index - index) * spacing.xxxl);
    startTransition(translateY, 0, duration);
  }, [itemId, index, translateY, duration]);

  return (
    <Animated.View style={[styles.row, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
}));
