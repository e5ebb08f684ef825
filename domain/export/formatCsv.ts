import Papa from "papaparse";

import { escapeCell, formatTagsCell } from "@/domain/import/csv/cellEncoding";

import type { ExportedBook, ExportedPhrase } from "./types";

// Without it, Excel reads the file in the system code page and garbles Japanese.
const BYTE_ORDER_MARK = "\uFEFF";
const COLUMN_NAMES = ["Highlight", "Title", "Author", "Page", "Note", "Tags", "Date"];

/**
 * Formats one row per phrase, in the layout that `parseHighlightCsv` reads back unchanged.
 * Yields the header, then one chunk per book that has phrases.
 */
export function* formatCsv(books: readonly ExportedBook[]): Generator<string> {
  yield BYTE_ORDER_MARK + formatRows([COLUMN_NAMES]);
  for (const book of books) {
    if (book.phrases.length === 0) continue;
    yield formatRows(book.phrases.map((phrase) => listCells(book, phrase)));
  }
}

function listCells(book: ExportedBook, phrase: ExportedPhrase): string[] {
  return [
    phrase.text,
    book.title ?? "",
    book.author ?? "",
    phrase.pageLabel ?? "",
    phrase.note ?? "",
    formatTagsCell(phrase.tagNames),
    phrase.createdAt.toISOString(),
  ].map(escapeCell);
}

function formatRows(rows: string[][]): string {
  // In some locales a spreadsheet splits at these too, and a formula could follow one.
  const needsQuotes = (cell: string): boolean => /[;\t]/.test(cell);
  return `${Papa.unparse(rows, { quotes: needsQuotes })}\r\n`;
}
