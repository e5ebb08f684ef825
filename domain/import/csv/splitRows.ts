import Papa from "papaparse";

import { findStrayQuote } from "./findStrayQuote";

const MULTI_LINE_TSV_CELL = /(^|\t)"[^"\t\n]*\n[^"\t]*"(\t|$)/m;
const TSV_CELL_WITH_ESCAPED_QUOTE = /(^|\t)"[^"\t]*(""[^"\t]*)+"(\t|$)/m;

/** A closing quotation mark that is further away than this belongs to another row. */
const MAX_CONTINUATION_LINE_COUNT = 50;

export interface CsvRow {
  cells: string[];
  isMisquoted: boolean;
}

/**
 * Splits `csvText` into rows of cells. After a stray quotation mark papaparse reads the following
 * rows into the same cell, so it is given only the text between misquoted rows.
 *
 * Each line of a misquoted row is returned as a row, so that the preview hides none of them.
 * `columnCount` tells those lines from complete rows.
 */
export function splitRows(csvText: string, delimiter: string, columnCount = 1): CsvRow[] {
  if (isUnquotedTsv(csvText, delimiter)) return parseRows(csvText, { delimiter, fastMode: true });

  const rowGroups: CsvRow[][] = [];
  let start = 0;
  let quoteOffset = findStrayQuote(csvText, delimiter);
  while (quoteOffset !== -1) {
    const rows = parseRows(csvText.slice(start, quoteOffset), { delimiter });
    // The text was cut inside the misquoted row, where its last cell is still empty.
    const precedingCells = rows.pop()?.cells.slice(0, -1) ?? [];
    const restOfLine = readLine(csvText, quoteOffset);
    rows.push({ cells: [...precedingCells, restOfLine], isMisquoted: true });
    start = quoteOffset + restOfLine.length + 1;

    // A row that lacks cells must continue, even over lines that have enough delimiters for a row.
    const lacksCells = precedingCells.length + restOfLine.split(delimiter).length < columnCount;
    if (lacksCells || hasUnpairedQuote(restOfLine)) {
      const rowCellCount = lacksCells ? Infinity : columnCount;
      for (const line of readContinuationLines(csvText, start, delimiter, rowCellCount)) {
        rows.push({ cells: [line], isMisquoted: true });
        start += line.length + 1;
      }
    }
    rowGroups.push(rows);
    quoteOffset = findStrayQuote(csvText, delimiter, start);
  }
  return [...rowGroups, parseRows(csvText.slice(start), { delimiter })].flat();
}

/** Many programs never quote a tab-separated cell, so its opening quotation mark is dialogue. */
function isUnquotedTsv(csvText: string, delimiter: string): boolean {
  if (delimiter !== "\t" || TSV_CELL_WITH_ESCAPED_QUOTE.test(csvText)) return false;
  // In a file of one column, the same pattern may be dialogue that runs over two rows.
  if (csvText.includes("\t") && MULTI_LINE_TSV_CELL.test(csvText)) return false;
  return findStrayQuote(csvText, delimiter) !== -1;
}

function parseRows(csvText: string, options: Papa.ParseConfig<string[]>): CsvRow[] {
  const { data } = Papa.parse<string[]>(csvText, { ...options, newline: "\n" });
  return data.map((cells) => ({ cells, isMisquoted: false }));
}

/**
 * The lines from `start` to the one that closes an open multi-line cell. There are none if a line
 * that could be a row comes first: one that opens a quoted cell, or has `rowCellCount` cells.
 */
function readContinuationLines(
  csvText: string,
  start: number,
  delimiter: string,
  rowCellCount: number,
): string[] {
  const lines: string[] = [];
  let offset = start;
  while (offset < csvText.length && lines.length < MAX_CONTINUATION_LINE_COUNT) {
    const line = readLine(csvText, offset);
    const cells = line.split(delimiter);
    const quotedCell = cells.find((cell) => cell.startsWith('"') || cell.endsWith('"'));
    if (quotedCell?.startsWith('"')) return [];
    lines.push(line);
    if (quotedCell && hasUnpairedQuote(line)) return lines;
    if (cells.length >= rowCellCount) return [];
    offset += line.length + 1;
  }
  return [];
}

function readLine(csvText: string, start: number): string {
  const end = csvText.indexOf("\n", start);
  return csvText.slice(start, end === -1 ? csvText.length : end);
}

function hasUnpairedQuote(line: string): boolean {
  const quoteCount = line.split('"').length - 1;
  return quoteCount % 2 === 1;
}
