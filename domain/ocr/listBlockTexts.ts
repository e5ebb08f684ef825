import type { OcrPage } from "./types";

/** Returns the trimmed, non-blank lines of each block, in the recogniser's order. */
export function listBlockTexts(page: OcrPage): string[][] {
  return page.blocks
    .map((block) => block.lines.map((line) => line.text.trim()).filter(Boolean))
    .filter((lines) => lines.length > 0);
}
