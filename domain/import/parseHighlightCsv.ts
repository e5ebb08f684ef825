import Papa from "papaparse";

import { sanitizeText } from "@/domain/text/sanitizeText";

import { type CsvHeader, findHeader } from "./csv/findHeader";
import { createRecord, parseRecord } from "./csv/parseRecord";
import { inferNumericDateOrder } from "./parseCalendarDate";
import { createEntryReport } from "./entryReports";
import type { HighlightParseResult, SkipReason } from "./types";

interface DataRow {
  cells: string[];
  syntaxError: SkipReason | null;
}

/** Parses Readwise's export, Readwise's import layout or this app's export. Never throws. */
export function parseHighlightCsv(fileText: string): HighlightParseResult {
  const csvText = sanitizeText(fileText);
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
  const { data, errors } = splitCells(csvText, delimiter);
  const misquotedRowIndexes = new Set(errors.map(({ row }) => row));

  function findSyntaxError(cells: string[], index: number): SkipReason | null {
    if (misquotedRowIndexes.has(index)) return "unbalancedQuotes";
    // An unquoted delimiter has split a cell, so the later values are in the wrong columns.
    return hasValue(cells.slice(fields.length)) ? "extraCells" : null;
  }

  return data
    .map((cells, index) => ({ cells, syntaxError: findSyntaxError(cells, index) }))
    .filter(({ cells }, index) => index > rowIndex && hasValue(cells));
}

function splitCells(csvText: string, delimiter: string): Papa.ParseResult<string[]> {
  const options = { delimiter, newline: "\n" } as const;
  const result = Papa.parse<string[]>(csvText, options);
  // Many programs never quote a tab-separated cell, so its opening quotation mark is dialogue.
  const isUnquoted = delimiter === "\t" && result.errors.length > 0 && !csvText.includes('""');
  return isUnquoted ? Papa.parse<string[]>(csvText, { ...options, fastMode: true }) : result;
}

function hasValue(cells: readonly string[]): boolean {
  return cells.some((cell) => cell.trim() !== "");
}
