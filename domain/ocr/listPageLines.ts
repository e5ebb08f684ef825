import type { OcrPage } from "./types";

/** Returns every recognised line, one per line. */
export function listPageLines(page: OcrPage): string {
  return page.blocks.flatMap((block) => block.lines.map((line) => line.text)).join("\n");
}
