import Papa from "papaparse";

import { escapeCell, formatTagsCell } from "@/domain/import/csv/cellEncoding";

import type { ExportedBook } from "./types";

// Without it, Excel reads the file in the system code page and garbles Japanese.
const BYTE_ORDER_MARK = "\uFEFF";
const COLUMN_NAMES = ["Highlight", "Title", "Author", "Page", "Note", "Tags", "Date"];

/** Formats one row per phrase, in the layout that `parseHighlightCsv` reads back unchanged. */
export function formatCsv(books: readonly ExportedBook[]): string {
  const rows = books.flatMap((book) =>
    book.phrases.map((phrase) =>
      [
        phrase.text,
        book.title ?? "",
        book.author ?? "",
        phrase.pageLabel ?? "",
        phrase.note ?? "",
        formatTagsCell(phrase.tagNames),
        phrase.createdAt.toISOString(),
      ].map(escapeCell),
    ),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMN_NAMES, ...rows])}\r\n`;
}
