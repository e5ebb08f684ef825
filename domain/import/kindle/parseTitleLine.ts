import type { BookIdentity } from "./types";

const UNKNOWN_AUTHOR =
  /^(unknown( author)?|unbekannt|desconocido|inconnu(\(e\))?|sconosciuto|onbekend|desconhecido|неизвест\S+|不明|未知)$/i;

/** Splits "Title (Edition) (Author)". The author is the last group, which may contain groups. */
export function parseTitleLine(titleLine: string): BookIdentity {
  const groupStart = findLastGroupStart(titleLine);
  if (groupStart <= 0) return { bookTitle: titleLine || null, author: null };

  const author = titleLine
    .slice(groupStart + 1, -1)
    .replace(/;$/, "")
    .trim();
  return {
    bookTitle: titleLine.slice(0, groupStart).trim(),
    author: author === "" || UNKNOWN_AUTHOR.test(author) ? null : author,
  };
}

/** The index of the "(" that the final ")" closes, or -1. */
function findLastGroupStart(line: string): number {
  if (!line.endsWith(")")) return -1;
  let depth = 0;
  for (let index = line.length - 1; index >= 0; index--) {
    if (line[index] === ")") depth++;
    if (line[index] === "(") depth--;
    if (depth === 0) return index;
  }
  return -1;
}
