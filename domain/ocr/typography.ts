/** Printed Japanese includes the ideographic space and full-width letters, digits and marks. */
const JAPANESE_OR_FULL_WIDTH_CHARACTER =
  /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{2ffff}]/u;
const SENTENCE_END = /([.!?…。．！？][\s"'”’»)\]）]*|[」』])$/;
/** Bounds the match of SENTENCE_END on a long text. */
const SENTENCE_END_LENGTH = 8;

/** Typical advance widths, in ems. Every other character counts as DEFAULT_WIDTH. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u3000-\u9fff\uff00-\uff60—―…]/g, width: 1 },
  { pattern: /[A-HK-Zmw]/g, width: 0.72 },
  { pattern: /[ IJfijlrt.,;:!'‘’()-]/g, width: 0.3 },
];
const DEFAULT_WIDTH = 0.52;

export function containsJapanese(text: string): boolean {
  return JAPANESE_OR_FULL_WIDTH_CHARACTER.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-SENTENCE_END_LENGTH));
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** Estimates the printed width of `text`, in ems. */
export function estimateTextWidth(text: string): number {
  return CHARACTER_WIDTHS.reduce((total, { pattern, width }) => {
    const characterCount = text.length - text.replace(pattern, "").length;
    return total + characterCount * (width - DEFAULT_WIDTH);
  }, text.length * DEFAULT_WIDTH);
}
