import { parseRomanNumeral } from "./romanNumerals";

/** The source of a regular expression that captures one page number, "83" or "xii". */
export const PAGE_NUMBER = String.raw`(\d+|\b[ivxlc]+\b)`;

/** Returns the value of an arabic or roman page number, or NaN for other text. */
export function parsePageNumber(text: string): number {
  return parseRomanNumeral(text) ?? Number(text);
}
