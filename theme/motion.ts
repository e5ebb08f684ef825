import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { useTheme as usePaperTheme } from "react-native-paper";

const TRANSITION_DURATION_MS = 220;

/** Paper sets its animation scale to 0 while the system's Reduce Motion is on. */
export function useTransitionDuration(): number {
  return usePaperTheme().animation.scale * TRANSITION_DURATION_MS;
}

export function startTransition(value: Animated.Value, toValue: number, duration: number): void {
  const easing = Easing.out(Easing.cubic);
  Animated.timing(value, { toValue, duration, easing, useNativeDriver: true }).start();
}

/** A value that starts at 0 and animates to 1 while `isActive`, and back otherwise. */
export function useTransitionProgress(isActive: boolean): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useTransitionDuration();

  useEffect(
    () => startTransition(progress, isActive ? 1 : 0, duration),
    [progress, isActive, duration],
  );

  return progress;
}
