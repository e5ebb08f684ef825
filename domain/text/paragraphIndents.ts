import { endsSentence } from "@/domain/ocr/typography";

import { getDisplayWidth } from "./getDisplayWidth";
import type { TextRange } from "./types";

/** An em space, because React Native has no text-indent style. It is displayed and never stored. */
export const PARAGRAPH_INDENT = "\u2003";

/** In columns. Only a paragraph is wider than this; a printed line or a line of verse is not. */
const MAX_PRINTED_LINE_WIDTH = 100;
/** A line may have its own indent, and Japanese dialogue takes none. */
const INDENTABLE_LINE = /^[^\s「『]/;

/**
 * The offsets of the paragraphs that take an indent. As in print, the first takes none, nor does
 * one after a heading or a blank line. A text of verse or of kept line breaks has no such offsets.
 */
export function findIndentOffsets(text: string): number[] {
  const lines = text.split("\n");
  if (lines.every((line) => getDisplayWidth(line) <= MAX_PRINTED_LINE_WIDTH)) return [];

  const offsets: number[] = [];
  let offset = 0;
  let previousLine = "";
  for (const line of lines) {
    if (endsSentence(previousLine) && INDENTABLE_LINE.test(line)) offsets.push(offset);
    offset += line.length + 1;
    previousLine = line;
  }
  return offsets;
}

/** Returns `text` with `PARAGRAPH_INDENT` at each of `indentOffsets`. */
export function insertIndents(text: string, indentOffsets: readonly number[]): string {
  return [0, ...indentOffsets]
    .map((start, index) => text.slice(start, indentOffsets[index]))
    .join(PARAGRAPH_INDENT);
}

/** Converts a range of the stored text to the same passage in the result of `insertIndents`. */
export function shiftRange({ start, end }: TextRange, indentOffsets: readonly number[]): TextRange {
  return {
    start: start + indentOffsets.filter((offset) => offset <= start).length,
    end: end + indentOffsets.filter((offset) => offset < end).length,
  };
}
