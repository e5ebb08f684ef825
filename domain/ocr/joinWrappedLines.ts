import { isCompoundWord } from "./isCompoundWord";
import { isSuspendedHyphen } from "./isSuspendedHyphen";
import { containsJapanese } from "./typography";

const HYPHENATED_WORD_END = /([\p{L}\d-]*[\p{L}\d])[-‐\u00ad]$/u;
const FIRST_WORD = /^[\p{L}\d][\p{L}\d-]*/u;
/** Bounds the text that is matched at the end of a line. */
const MAX_WORD_LENGTH = 40;
/** Two code units hold a surrogate pair, or a character and an ASCII mark after it. */
const SCRIPT_SAMPLE_LENGTH = 2;

/**
 * Joins the printed lines of one paragraph, and repairs words that a line break divides.
 * `contextText` is searched for the spelling of those words.
 */
export function joinWrappedLines(lines: readonly string[], contextText = ""): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      return nextLine === undefined ? line : prepareLineEnd(line, nextLine, contextText);
    })
    .join("");
}

/** Returns `line` with the ending that lets `nextLine` follow it directly. */
function prepareLineEnd(line: string, nextLine: string, contextText: string): string {
  const lastCharacters = line.slice(-SCRIPT_SAMPLE_LENGTH);
  if (containsJapanese(lastCharacters + nextLine.slice(0, SCRIPT_SAMPLE_LENGTH))) return line;

  if (/\S[-‐\u00ad]/.test(lastCharacters)) {
    const firstPart = HYPHENATED_WORD_END.exec(line.slice(-MAX_WORD_LENGTH))?.[1];
    const lastPart = FIRST_WORD.exec(nextLine)?.[0];
    if (!firstPart || !lastPart) return line;
    if (isSuspendedHyphen(firstPart, nextLine)) return `${line} `;
    return isCompoundWord(firstPart, lastPart, contextText) ? line : line.slice(0, -1);
  }
  const hasUnspacedDash = /\S[—–―]/.test(lastCharacters) || /^[—―](?! )/.test(nextLine);
  return hasUnspacedDash ? line : `${line} `;
}
