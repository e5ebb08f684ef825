import type { TextRange } from "./types";

interface TextSegment {
  start: number;
  text: string;
  isInRange: boolean;
}

/** Splits `text` into consecutive segments inside and outside `ranges`, which may overlap. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(end: number, isInRange: boolean): void {
    if (end <= offset) return;
    segments.push({ start: offset, text: text.slice(offset, end), isInRange });
    offset = end;
  }

  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(text.length, false);
  return segments;
}
