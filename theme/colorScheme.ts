import { createContext, use } from "react";
import type { StyleSheet } from "react-native";

import { darkColors, lightColors, type ThemeColors } from "./tokens/colors";

export type ColorScheme = "light" | "dark";

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useThemeColors(): ThemeColors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Builds the light and dark styles once, and returns a hook that selects the current ones. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(lightColors), dark: createStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
