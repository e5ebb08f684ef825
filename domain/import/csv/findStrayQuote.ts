const INLINE_SPACE = /[^\S\n]/;

/**
 * The offset of the first quotation mark that opens a cell but has no partner at the end of that
 * cell, or -1. `start` must be the offset of a row.
 */
export function findStrayQuote(csvText: string, delimiter: string, start = 0): number {
  let offset = csvText.indexOf('"', start);
  while (offset !== -1) {
    const opensCell = offset === start || isSeparator(csvText.charAt(offset - 1), delimiter);
    if (opensCell) {
      const closingOffset = findUnescapedQuote(csvText, offset + 1);
      if (closingOffset === -1 || !isCellEnd(csvText, delimiter, closingOffset + 1)) return offset;
      offset = closingOffset;
    }
    offset = csvText.indexOf('"', offset + 1);
  }
  return -1;
}

function findUnescapedQuote(csvText: string, start: number): number {
  let offset = csvText.indexOf('"', start);
  while (offset !== -1 && csvText[offset + 1] === '"') offset = csvText.indexOf('"', offset + 2);
  return offset;
}

/** Like papaparse, allows spaces between a closing quotation mark and the separator. */
function isCellEnd(csvText: string, delimiter: string, start: number): boolean {
  let offset = start;
  while (csvText[offset] !== delimiter && INLINE_SPACE.test(csvText.charAt(offset))) offset++;
  return start === csvText.length || isSeparator(csvText.charAt(offset), delimiter);
}

function isSeparator(character: string, delimiter: string): boolean {
  return character === delimiter || character === "\n";
}
