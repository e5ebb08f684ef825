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

/** The colour for the `index`th of some new tags. Those least in `usedColors` come first. */
export function getNewTagColor(usedColors: readonly string[], index = 0): string {
  function countUses(color: string): number {
    return usedColors.filter((usedColor) => usedColor === color).length;
  }
  const colors = Object.values(TAG_COLORS).sort(
    (first, second) => countUses(first) - countUses(second),
  );
  return colors[index % colors.length] ?? TAG_COLORS.slate;
}
