import { use } from "react";
import { useWindowDimensions } from "react-native";

import { ColorSchemeContext } from "@/theme";

/**
 * A `key` for an uncontrolled input. When its colour or font scale changes, React Native puts
 * `defaultValue` back over what was typed, so the input must remount with its current text.
 */
export function useTextAttributesKey(): string {
  const { fontScale } = useWindowDimensions();
  return `${use(ColorSchemeContext)}-${fontScale}`;
}
