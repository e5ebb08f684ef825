import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { useThemeColors, type ColorName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the accessibility label. */
export function Icon({ name, size = 24, color = "textPrimary" }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
