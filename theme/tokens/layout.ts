export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { chip: 6, menu: 12, field: 16, sheet: 20, round: 999 } as const;

export const size = {
  pill: 40,
  touchTarget: 44,
  button: 52,
  header: 54,
  tabBar: 56,
  addButton: 56,
  maxContentWidth: 600,
} as const;

export const shadow = {
  low: "0 1px 3px rgba(0, 0, 0, 0.16)",
  soft: "0 8px 20px rgba(0, 0, 0, 0.07)",
  high: "0 6px 20px rgba(0, 0, 0, 0.16)",
} as const;

/** Centres content on a wide screen. */
export const contentColumn = {
  width: "100%",
  maxWidth: size.maxContentWidth,
  alignSelf: "center",
} as const;

export const readingColumn = { ...contentColumn, paddingHorizontal: spacing.xl } as const;
