import { darkColors, lightColors } from "./colors";

export const QUOTE_STYLE_NAMES = ["paper", "ink", "teal"] as const;
export type QuoteStyleName = (typeof QUOTE_STYLE_NAMES)[number];

interface QuoteStyle {
  background: string;
  text: string;
  secondaryText: string;
  accent: string;
  textAlign: "left" | "center";
}

/** A quote image looks the same in light and dark appearance. */
export const QUOTE_STYLES: Record<QuoteStyleName, QuoteStyle> = {
  paper: {
    background: "#F6EFDF",
    text: lightColors.textPrimary,
    secondaryText: lightColors.textSecondary,
    accent: lightColors.primary,
    textAlign: "left",
  },
  ink: {
    background: "#101214",
    text: darkColors.textPrimary,
    secondaryText: darkColors.textSecondary,
    accent: darkColors.marker,
    textAlign: "left",
  },
  teal: {
    background: "#026E69",
    text: lightColors.onPrimary,
    secondaryText: "#D9F0EE",
    accent: lightColors.marker,
    textAlign: "center",
  },
};
