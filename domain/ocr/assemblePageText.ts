import { joinWrappedLines } from "./joinWrappedLines";
import type { OcrPage } from "./types";

/** Converts OCR lines to paragraphs separated by "\n". */
export function assemblePageText(page: OcrPage): { text: string; pageLabel: string | null } {
  const paragraphs = page.blocks.map((block) => joinWrappedLines(block.lines.map((l) => l.text)));
  return { text: paragraphs.join("\n"), pageLabel: null };
}
