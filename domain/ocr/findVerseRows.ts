import { isJustified, measureRemainingWidth } from "./lineWrapping";
import { listPairs, splitWhere } from "./sequences";
import type { TextRow } from "./types";
import { endsSentence, startsInLowerCase } from "./typography";

/** Stanzas, and a poem quoted in prose, are set off by at least this many line sizes. */
const MIN_STANZA_SPACE = 0.45;
/** The count and fraction of mid-sentence line breaks that must show each sign of verse. */
const CAPITALIZATION_THRESHOLD = { count: 2, fraction: 0.75 };
const EARLY_BREAK_THRESHOLD = { count: 3, fraction: 0.4 };
/** Line sizes that the next word would have left free on a row that breaks early. */
const MIN_SPARE_SPACE = 0.7;
/** Line sizes by which the overflow of a long verse line is indented. */
const MIN_OVERFLOW_INDENT = 0.5;

/** Returns the rows of `column` that start a line of verse. */
export function findVerseRows(column: readonly TextRow[]): TextRow[] {
  const stanzas = splitWhere(column, (_, row) => row.spaceBefore >= MIN_STANZA_SPACE);
  // A short stanza is little evidence alone, so the column is tested as a whole too.
  const verseRows = new Set([column, ...stanzas].flatMap(listVerseStarts));
  return column.filter((row) => verseRows.has(row));
}

function listVerseStarts(rows: readonly TextRow[]): TextRow[] {
  if (isJustified(rows)) return [];
  const pairs = listPairs(rows);
  const midSentencePairs = pairs.filter(
    ([row, nextRow]) => !endsSentence(row.text) && nextRow.spaceBefore < MIN_STANZA_SPACE,
  );
  const meetsThreshold = (count: number, threshold: { count: number; fraction: number }): boolean =>
    count >= Math.max(threshold.count, midSentencePairs.length * threshold.fraction);

  // A block quotation wraps at its own margin, which its longest row shows.
  const blockInset = Math.min(...rows.map((row) => row.trailingSpace));
  const breaksEarly = ([row, nextRow]: [TextRow, TextRow]): boolean =>
    measureRemainingWidth(row, nextRow) - blockInset > MIN_SPARE_SPACE;
  const capitalizedCount = midSentencePairs.filter(([, nextRow]) =>
    /^\P{L}{0,2}\p{Lu}/u.test(nextRow.text),
  ).length;
  const isCapitalized = meetsThreshold(capitalizedCount, CAPITALIZATION_THRESHOLD);
  const isRagged = meetsThreshold(
    midSentencePairs.filter(breaksEarly).length,
    EARLY_BREAK_THRESHOLD,
  );
  if (!isCapitalized && !isRagged) return [];

  const isOverflow = ([row, nextRow]: [TextRow, TextRow]): boolean =>
    startsInLowerCase(nextRow.text) &&
    !breaksEarly([row, nextRow]) &&
    (isCapitalized || nextRow.indent - row.indent > MIN_OVERFLOW_INDENT);
  const overflowRows = pairs.filter(isOverflow).map(([, nextRow]) => nextRow);
  return rows.filter((row) => !overflowRows.includes(row));
}
