// The length after "ISBN" needs a separator, because an ISBN-10 can itself begin with 10 or 13.
const LABEL_PATTERN = /^\s*ISBN(?:-?1[03](?=[\s:]))?\s*:?/;
// A Japanese keyboard types the long vowel mark (U+30FC) or a minus sign for the hyphen key.
const SEPARATOR_PATTERN = /[\s\p{Pd}\u2212\u30fc]/gu;
// Text copied from a shop's page often contains direction marks.
const INVISIBLE_PATTERN = /\p{Cf}/gu;

function isIsbn10(characters: string): boolean {
  if (!/^\d{9}[\dX]$/.test(characters)) return false;
  const values = [...characters].map((character) => (character === "X" ? 10 : Number(character)));
  return values.reduce((sum, value, index) => sum + value * (10 - index), 0) % 11 === 0;
}

/** Other EAN-13 codes, such as the price barcode (192…) of a Japanese book, are not ISBNs. */
function isIsbn13(characters: string): boolean {
  if (!/^97[89]\d{10}$/.test(characters)) return false;
  const values = [...characters].map(Number);
  return values.reduce((sum, value, index) => sum + value * (index % 2 ? 3 : 1), 0) % 10 === 0;
}

/** Returns the 10 or 13 characters of the ISBN that `text` spells, or null if it is not one. */
export function parseIsbn(text: string): string | null {
  const characters = text
    .normalize("NFKC")
    .toUpperCase()
    .replace(INVISIBLE_PATTERN, "")
    .replace(LABEL_PATTERN, "")
    .replace(SEPARATOR_PATTERN, "");
  return isIsbn10(characters) || isIsbn13(characters) ? characters : null;
}
