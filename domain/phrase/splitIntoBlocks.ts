import type { TextRange } from "@/domain/text/types";

import { splitSentences } from "./splitSentences";

const MIN_BLOCK_LENGTH = 1_500;
const MAX_BLOCK_LENGTH = 4_000;

/**
 * Divides `text` for display, because iOS can fail to draw one text view of several hundred lines.
 * A block ends at a line break, which the end of its view replaces, or else between sentences.
 */
export function splitIntoBlocks(text: string): TextRange[] {
  const blocks: TextRange[] = [];
  let blockStart = 0;
  for (const { start } of splitSentences(text)) {
    const lineStart = blockStart + text.slice(blockStart, start).lastIndexOf("\n") + 1;
    const startsLine = text.slice(lineStart, start).trim() === "";
    if (startsLine && lineStart - blockStart >= MIN_BLOCK_LENGTH) {
      blocks.push({ start: blockStart, end: lineStart - 1 });
      blockStart = lineStart;
    } else if (start - blockStart >= MAX_BLOCK_LENGTH) {
      blocks.push({ start: blockStart, end: start });
      blockStart = start;
    }
  }
  return [...blocks, { start: blockStart, end: text.length }];
}
