import type { TextRange } from "./types";

function isInsideSurrogatePair(text: string, offset: number): boolean {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff;
}

/**
 * Clamps `range` to `text`, widens it so that it splits no surrogate pair, and moves its offsets
 * past surrounding white space. Returns null when nothing remains.
 */
export function trimRange(text: string, range: TextRange): TextRange | null {
  let start = Math.max(range.start, 0);
  let end = Math.min(range.end, text.length);
  if (isInsideSurrogatePair(text, start)) start -= 1;
  if (isInsideSurrogatePair(text, end)) end += 1;

  const substring = text.slice(start, end);
  const trimmedRange = {
    start: end - substring.trimStart().length,
    end: start + substring.trimEnd().length,
  };
  return substring.trim() === "" ? null : trimmedRange;
}
