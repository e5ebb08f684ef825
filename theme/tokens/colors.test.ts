import { COVER_COLORS, COVER_TEXT_COLOR, darkColors, lightColors } from "./colors";

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in %s appearance", (_scheme, colors) => {
  test.each([
    ["textTertiary", "background"],
    ["textTertiary", "surface"],
    ["textTertiary", "controlBackground"],
    ["textPrimary", "highlight"],
    ["primary", "background"],
    ["primary", "surface"],
    ["onPrimary", "primary"],
    ["error", "background"],
    ["error", "raisedSurface"],
  ] as const)("%s on %s has 4.5:1 contrast", (textColor, backgroundColor) => {
    expect(getContrastRatio(colors[textColor], colors[backgroundColor])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

test.each(COVER_COLORS)("a title on the cover colour %s has 4.5:1 contrast", (coverColor) => {
  expect(getContrastRatio(COVER_TEXT_COLOR, coverColor)).toBeGreaterThanOrEqual(4.5);
});
