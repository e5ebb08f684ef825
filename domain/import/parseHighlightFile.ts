import { findHeader } from "./csv/findHeader";
import { parseHighlightCsv } from "./parseHighlightCsv";
import { hasClippingSeparator, parseKindleClippings } from "./parseKindleClippings";
import type { HighlightParseResult } from "./types";

/** Chooses the parser by content, because Android's file picker hides the file name. */
export function parseHighlightFile(fileText: string): HighlightParseResult {
  // A CSV cell may contain the separator, and a clipping may be the single word "Highlight".
  const csvColumnCount = findHeader(fileText)?.fields.filter(Boolean).length ?? 0;
  const isClippingsFile = csvColumnCount <= 1 && hasClippingSeparator(fileText);
  return isClippingsFile ? parseKindleClippings(fileText) : parseHighlightCsv(fileText);
}
