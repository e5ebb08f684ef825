const ROMAN_NUMERAL = /^[ivxlc]+\b/;
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

const SECTION_ORDER = { frontMatter: 0, numbered: 1, unnumbered: 2 };

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => (value < (values[index + 1] ?? 0) ? sum - value : sum + value),
    0,
  );
}

function parsePosition(pageLabel: string | null): { section: number; pageNumber: number } {
  const label = (pageLabel ?? "").normalize("NFKC").toLowerCase();
  const romanNumeral = ROMAN_NUMERAL.exec(label)?.[0];
  if (romanNumeral) {
    return { section: SECTION_ORDER.frontMatter, pageNumber: parseRomanNumeral(romanNumeral) };
  }
  const digits = /\d+/.exec(label)?.[0];
  if (digits) return { section: SECTION_ORDER.numbered, pageNumber: Number(digits) };
  return { section: SECTION_ORDER.unnumbered, pageNumber: 0 };
}

/** Reading order: roman numerals, then numbers, then labels without a number, which are equal. */
export function comparePageLabels(firstLabel: string | null, secondLabel: string | null): number {
  const first = parsePosition(firstLabel);
  const second = parsePosition(secondLabel);
  return first.section - second.section || first.pageNumber - second.pageNumber;
}
