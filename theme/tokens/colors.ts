export const lightColors = {
  primary: "#02807A",
  onPrimary: "#FFFFFF",
  background: "#FAFAFA",
  surface: "#FFFFFF",
  raisedSurface: "#FFFFFF",
  selectedSegment: "#FFFFFF",
  textPrimary: "#1C1F21",
  textSecondary: "#4A4D4F",
  textTertiary: "#626B73",
  divider: "#E0E0E0",
  controlBackground: "#ECEEF0",
  highlight: "#FCE37D",
  marker: "#FCE37D",
  error: "#C32C41",
  backdrop: "#00000075",
  // Lighter than the text, so that a toast also shows over the dark camera.
  toast: "#3E4246",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  primary: "#4DB6AF",
  onPrimary: "#06211F",
  background: "#18191A",
  surface: "#242526",
  raisedSurface: "#3A3C3E",
  selectedSegment: "#55585B",
  textPrimary: "#F5F6F7",
  textSecondary: "#B0B3B8",
  textTertiary: "#9A9EA3",
  divider: "#343638",
  controlBackground: "#2E3032",
  highlight: "#5C4F1B",
  marker: "#FCE37D",
  error: "#FF8A98",
  backdrop: "#000000A6",
  toast: "#F5F6F7",
};

/** Cloth colours for books without a thumbnail. Each has 4.5:1 contrast with `COVER_TEXT_COLOR`. */
export const COVER_COLORS = [
  "#27566B",
  "#566B4A",
  "#A34F30",
  "#54467B",
  "#7D3446",
  "#1F6560",
  "#75592A",
  "#3C4859",
] as const;
export const COVER_TEXT_COLOR = "#FBF6EA";

/** `hexColor` is #RRGGBB. The default opacity is that of chips and icon tiles. */
export function tintColor(hexColor: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
