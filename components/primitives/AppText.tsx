import type { ReactElement, ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text } from "react-native-paper";

import { typography, useThemeColors, type ColorName, type TextVariant } from "@/theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const textAlign = isCentered ? "center" : "left";
  return (
    <Text
      style={[typography[variant], { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}
