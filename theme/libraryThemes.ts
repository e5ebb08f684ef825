import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { COLORS_BY_SCHEME, type ColorScheme } from "./colorScheme";
import { typography } from "./tokens/typography";

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS_BY_SCHEME[scheme];
  return {
    ...baseTheme,
    // Each font file has one weight. Another fontWeight makes Android use the system font.
    fonts: configureFonts({
      config: { fontFamily: typography.body.fontFamily, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondaryContainer: colors.controlBackground,
      onSecondaryContainer: colors.textPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.controlBackground,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textTertiary,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.background,
      outline: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = COLORS_BY_SCHEME[scheme];
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
