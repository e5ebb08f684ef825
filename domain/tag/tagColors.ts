export const TAG_COLORS = {
  green: "#3E9B5F",
  rose: "#D9577B",
  violet: "#7B61D1",
  amber: "#DB8A1E",
  blue: "#2F86D6",
  slate: "#5F7184",
  teal: "#17A2A0",
  rust: "#B5593C",
  olive: "#8A962C",
  orchid: "#B455B8",
  red: "#D8463F",
  sand: "#A3835A",
} as const;

/** The palette colour for a new tag: the one that occurs least in `usedColors`. */
export function getLeastUsedColor(usedColors: readonly string[]): string {
  function countUses(color: string): number {
    return usedColors.filter((usedColor) => usedColor === color).length;
  }
  return Object.values(TAG_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
