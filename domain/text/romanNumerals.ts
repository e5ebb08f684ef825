const UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const TENS = ["", "x", "xx", "xxx", "xl", "l", "lx", "lxx", "lxxx", "xc"];

/** Indexed by value. Front matter ends before 100, and larger numerals spell words ("mix"). */
const ROMAN_NUMERALS = TENS.flatMap((tens) => UNITS.map((units) => tens + units));

/** Returns the value of a numeral from 1 to 99 in either case, or null for other text. */
export function parseRomanNumeral(text: string): number | null {
  const value = ROMAN_NUMERALS.indexOf(text.toLowerCase());
  return value > 0 ? value : null;
}

/** Returns `value` as a lower-case numeral, or null if it is outside 1 to 99. */
export function formatRomanNumeral(value: number): string | null {
  return ROMAN_NUMERALS[value] || null;
}
