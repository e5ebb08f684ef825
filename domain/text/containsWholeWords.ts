const WORD_END = /[\p{L}\p{M}\p{N}]['’]?$/u;
const WORD_START = /^['’]?[\p{L}\p{M}\p{N}]/u;
/** Thai, Lao, Tibetan, Burmese, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{323af}]/u;
/** Two code units hold a surrogate pair, or a letter and an apostrophe. */
const SAMPLE_LENGTH = 2;

/**
 * Whether `text` contains `substring` without dividing a word: "party" does not contain "art".
 * In a script without spaces, a word may start at any character.
 */
export function containsWholeWords(text: string, substring: string): boolean {
  let start = text.indexOf(substring);
  while (start !== -1) {
    if (!isInsideWord(text, start) && !isInsideWord(text, start + substring.length)) return true;
    start = text.indexOf(substring, start + 1);
  }
  return false;
}

function isInsideWord(text: string, offset: number): boolean {
  const before = text.slice(Math.max(0, offset - SAMPLE_LENGTH), offset);
  const after = text.slice(offset, offset + SAMPLE_LENGTH);
  return WORD_END.test(before) && WORD_START.test(after) && !UNSPACED_SCRIPT.test(before + after);
}
