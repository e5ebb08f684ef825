import { sanitizeText } from "@/domain/text/sanitizeText";

import { type CsvHeader, findHeader } from "./csv/findHeader";
import { createRecord, parseRecord } from "./csv/parseRecord";
import { type CsvRow, splitRows } from "./csv/splitRows";
import { inferNumericDateOrder } from "./parseCalendarDate";
import { createEntryReport } from "./entryReports";
import type { HighlightParseResult, SkipReason } from "./types";

const BYTE_ORDER_MARK = /^\uFEFF/;

interface DataRow {
  cells: string[];
  syntaxError: SkipReason | null;
}

/** Parses Readwise's export, Readwise's import layout or this app's export. Never throws. */
export function parseHighlightCsv(fileText: string): HighlightParseResult {
  const csvText = sanitizeText(fileText).replace(BYTE_ORDER_MARK, "").trimEnd();
  const header = findHeader(csvText);
  if (!header) {
    return {
      highlights: [],
      skippedEntries: [
        { entryNumber: 1, reason: "missingHighlightColumn", bookTitle: null, text: "" },
      ],
    };
  }

  const rows = readDataRows(csvText, header);
  const records = rows.map(({ cells }) => createRecord(cells, header));
  const dateOrder = inferNumericDateOrder(records.map(({ date }) => date ?? ""));

  const result: HighlightParseResult = { highlights: [], skippedEntries: [] };
  records.forEach((record, index) => {
    const highlight = parseRecord(record, index + 1, dateOrder);
    const reason = rows[index]?.syntaxError ?? (highlight.text === "" ? "emptyText" : null);
    if (reason) result.skippedEntries.push(createEntryReport(highlight, reason));
    else result.highlights.push(highlight);
  });
  return result;
}

function readDataRows(csvText: string, { delimiter, rowIndex, fields }: CsvHeader): DataRow[] {
  return splitRows(csvText, delimiter, fields.length)
    .filter(({ cells }, index) => index > rowIndex && hasValue(cells))
    .map((row) => ({ cells: row.cells, syntaxError: findSyntaxError(row, fields.length) }));
}

function findSyntaxError({ cells, isMisquoted }: CsvRow, columnCount: number): SkipReason | null {
  if (isMisquoted) return "unbalancedQuotes";
  // An unquoted delimiter has split a cell, so the later values are in the wrong columns.
  return hasValue(cells.slice(columnCount)) ? "extraCells" : null;
}

function hasValue(cells: readonly string[]): boolean {
  return cells.some((cell) => cell.trim() !== "");
}
