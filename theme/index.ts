export { ColorSchemeContext, createStylesHook, useThemeColors } from "./colorScheme";
export { tintColor, type ColorName } from "./tokens/colors";
export { contentColumn, radius, readingColumn, shadow, size, spacing } from "./tokens/layout";
export { typography, type TextVariant } from "./tokens/typography";
export { useIsNarrowWindow } from "./useIsNarrowWindow";
