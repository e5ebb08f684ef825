import Papa from "papaparse";

// A spreadsheet evaluates a cell that starts with an operator (full-width too, in Japanese Excel)
// and turns a page range such as 11-12 into a date. Leading apostrophes are part of the pattern so
// that a value which only looks escaped is escaped again, and so survives unescaping.
const INTERPRETED_VALUE = /^'*([=+\-@＝＋－＠\t\r]|\d\d?[-/]\d\d?$)/;

/** Prefixes an apostrophe to a value that a spreadsheet would not keep as text. */
export function escapeCell(value: string): string {
  return INTERPRETED_VALUE.test(value) ? `'${value}` : value;
}

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && INTERPRETED_VALUE.test(cell) ? cell.slice(1) : cell;
}

/** The Tags cell is itself one CSV row, so a name that contains a comma is quoted. */
export function formatTagsCell(tagNames: readonly string[]): string {
  return Papa.unparse([tagNames]);
}

export function parseTagsCell(cell: string): string[] {
  const { data, errors } = Papa.parse<string[]>(cell, { delimiter: ",", newline: "\n" });
  // Readwise joins names without quoting, so an unbalanced quotation mark is part of a name.
  const names = errors.length === 0 ? data.flat() : cell.split(",");
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}
