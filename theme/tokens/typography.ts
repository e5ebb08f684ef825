import type { TextStyle } from "react-native";

import type { FONT_FILES } from "./fonts";

export const typography = {
  tabTitle: { fontFamily: "Inter_700Bold", fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: "Inter_600SemiBold", fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  screenTitle: { fontFamily: "Inter_600SemiBold", fontSize: 17, lineHeight: 24 },
  button: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: "Inter_500Medium", fontSize: 16, lineHeight: 24 },
  body: { fontFamily: "Inter_400Regular", fontSize: 16, lineHeight: 24 },
  smallBody: { fontFamily: "Inter_400Regular", fontSize: 14, lineHeight: 20 },
  label: { fontFamily: "Inter_500Medium", fontSize: 14, lineHeight: 20 },
  pill: { fontFamily: "Inter_600SemiBold", fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: "Inter_500Medium", fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: "Inter_500Medium", fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: "Inter_600SemiBold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  reading: { fontFamily: "Literata_400Regular", fontSize: 18, lineHeight: 28 },
  smallReading: { fontFamily: "Literata_400Regular", fontSize: 16, lineHeight: 24 },
  quote: { fontFamily: "Literata_600SemiBold", fontSize: 24, lineHeight: 34 },
  bookTitle: { fontFamily: "Literata_600SemiBold", fontSize: 18, lineHeight: 24 },
  largeBookTitle: { fontFamily: "Literata_800ExtraBold", fontSize: 26, lineHeight: 32 },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_FILES }>;

export type TextVariant = keyof typeof typography;
