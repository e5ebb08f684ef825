/** Characters that have no Unicode decomposition to the form that users type. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "‚": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
  "―": "-",
  "〜": "~",
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** NUL, the soft hyphen, zero-width characters and variation selectors. */
const INVISIBLE_CHARACTER = /[\0\u00ad\u200b-\u200d\u2060\ufeff\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/gu;
const ACCENTED_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
/** Any whitespace but a single space. Replacing those too would take most of the time. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const KATAKANA = /[ァ-ヶヽ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

const JAPANESE_CHARACTER = "[\\u3001-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{323af}]";
const SPACE_IN_JAPANESE = new RegExp(
  ` (?:(?=${JAPANESE_CHARACTER})|(?<=${JAPANESE_CHARACTER} ))`,
  "gu",
);

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Folds the differences that search ignores. The result is stored beside each text, so a change
 * to this function needs the stored values to be rebuilt.
 *
 * NFKD folds width and splits off accents. NFC then rejoins voicing marks, so that か is not a
 * substring of が.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(INVISIBLE_CHARACTER, "")
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
    .replace(ACCENTED_LATIN_LETTER, "$1")
    .replace(KATAKANA, convertToHiragana)
    .normalize("NFC")
    .replace(IRREGULAR_WHITESPACE, " ")
    .replace(SPACE_IN_JAPANESE, "")
    .trim();
}
