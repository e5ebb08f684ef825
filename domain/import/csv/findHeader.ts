import { splitRows } from "./splitRows";

const FIELD_BY_COLUMN_NAME = new Map<string, CsvField>([
  ["highlight", "text"],
  ["title", "bookTitle"],
  ["booktitle", "bookTitle"],
  ["author", "author"],
  ["bookauthor", "author"],
  ["note", "note"],
  ["notes", "note"],
  ["tags", "tags"],
  ["page", "page"],
  ["location", "location"],
  ["locationtype", "locationType"],
  ["date", "date"],
  ["highlightedat", "date"],
]);

// The first wins a tie, so commas do not split the rows of a file with a single column.
const DELIMITERS = ["\t", ";", ","];
const MAX_ROWS_ABOVE_HEADER = 20;
const MAX_HEADER_OFFSET = 20_000;

export type CsvField =
  "text" | "bookTitle" | "author" | "note" | "tags" | "page" | "location" | "locationType" | "date";

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  /** The field of each column, or null for a column that is not imported. */
  fields: (CsvField | null)[];
}

/** Finds the row and delimiter that give a Highlight column and the most other known columns. */
export function findHeader(csvText: string): CsvHeader | null {
  const prefix = csvText.slice(0, MAX_HEADER_OFFSET);
  let bestHeader: CsvHeader | null = null;
  let bestFieldCount = 0;
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(prefix, delimiter).slice(0, MAX_ROWS_ABOVE_HEADER + 1);
    for (const [rowIndex, { cells }] of rows.entries()) {
      const fields = cells.map(getColumnField);
      const fieldCount = new Set(fields.filter(Boolean)).size;
      if (fields.includes("text") && fieldCount > bestFieldCount) {
        bestHeader = { delimiter, rowIndex, fields };
        bestFieldCount = fieldCount;
      }
    }
  }
  return bestHeader;
}

function getColumnField(columnName: string): CsvField | null {
  return FIELD_BY_COLUMN_NAME.get(columnName.toLowerCase().replace(/[\s_-]/g, "")) ?? null;
}
