import { groupParagraphs } from "./groupParagraphs";
import { groupRows } from "./groupRows";
import { joinWrappedLines } from "./joinWrappedLines";
import { listBlockTexts } from "./listBlockTexts";
import { measureLayout } from "./measureLayout";
import { measureRows } from "./measureRows";
import { readPageLabel } from "./readPageLabel";
import { removeFacingPage } from "./removeFacingPage";
import { removeFurigana } from "./removeFurigana";
import { removeSplitDigits } from "./removeSplitDigits";
import { separateMargins } from "./separateMargins";
import { splitColumns } from "./splitColumns";
import { splitSpread } from "./splitSpread";
import type { OcrPage } from "./types";

/** Converts OCR lines to the author's text, with one "\n" between paragraphs or lines of verse. */
export function assemblePageText(page: OcrPage): { text: string; pageLabel: string | null } {
  const layout = measureLayout(page);
  if (!layout) return { text: joinParagraphs(listBlockTexts(page)), pageLabel: null };

  const pages = splitSpread(removeFurigana(removeFacingPage(layout))).map(separateMargins);
  const columns = pages
    .flatMap(({ body }) => splitColumns(body))
    .map((column) => groupRows(column, layout.lineSize))
    .map((rows) => measureRows(rows, layout.lineSize));
  const marginLines = pages.flatMap(({ header, footer }) => [...footer, ...header]);
  const labelLines = removeSplitDigits(marginLines, layout.lineSize);
  return {
    text: joinParagraphs(groupParagraphs(columns)),
    pageLabel: readPageLabel(labelLines.map((line) => line.text)),
  };
}

function joinParagraphs(paragraphs: string[][]): string {
  const pageText = paragraphs.flat().join("\n");
  return paragraphs.map((lines) => joinWrappedLines(lines, pageText)).join("\n");
}
