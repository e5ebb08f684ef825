import type { ReactElement } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Grows with the keyboard, below content that already clears the bottom inset. */
export function KeyboardSpacer(): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  // The library reports the height as a translation, which is negative.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-translation.value - bottomInset, 0) }));
  return <Animated.View style={style} />;
}
