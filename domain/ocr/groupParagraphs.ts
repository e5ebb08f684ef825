import { findVerseRows } from "./findVerseRows";
import { isJustified, measureRemainingWidth } from "./lineWrapping";
import { listPairs, splitWhere } from "./sequences";
import type { TextRow } from "./types";
import { endsSentence, startsInLowerCase } from "./typography";

/** The break between two consecutive rows. */
interface RowBreak {
  previous: TextRow;
  next: TextRow;
  /** True if `previous` is the first row of its paragraph. */
  followsFirstRow: boolean;
  /** True if `previous` stops before the right margin of justified text. */
  endsShort: boolean;
}

// All distances are in line sizes.
const MIN_INDENT = 0.5;
const MIN_JUSTIFIED_TRAILING_SPACE = 0.8;
const MIN_INTERRUPTION_SPACE = 3;
const AFTER_SENTENCE = { minSpaceBefore: 0.4, minSpareSpace: 0.7 };
const MID_SENTENCE = { minSpaceBefore: 0.9, minSpareSpace: 2.5 };
const HEADING = { minSpaceAfter: 0.4, minUnusedWidth: 8 };

const MAX_HEADLINE_ROW_COUNT = 2;

/** Besides a sentence's end: an introduction, an interruption or a note reference. */
const OTHER_PARAGRAPH_END = /([:：—―]["”’]?|[.!?]["”’]?[\d*†]+)$/;
/** Matches a row's last character followed by the next row's first. */
const SPEAKER_CHANGE = /^(["'”’]["'“‘]|[。」]「)$/;
const LIST_BULLET = /^[•●■◆▪]/;

/** Groups the rows of `columns` into paragraphs. A paragraph may continue in the next column. */
export function groupParagraphs(columns: readonly TextRow[][]): string[][] {
  const rows = columns.flat();
  const verseRows = new Set(columns.flatMap(findVerseRows));
  const rowsAfterHeadlines = findRowsAfterHeadlines(columns);
  const isPageJustified = isJustified(rows);
  const paragraphs = splitWhere(rows, (previous, next, paragraph) => {
    if (verseRows.has(next) || rowsAfterHeadlines.includes(next)) return true;
    const endsShort = isPageJustified && previous.trailingSpace > MIN_JUSTIFIED_TRAILING_SPACE;
    const followsFirstRow = paragraph.length === 1;
    return isParagraphBreak({ previous, next, followsFirstRow, endsShort });
  });
  return paragraphs.map((paragraph) => paragraph.map((row) => row.text));
}

/** A headline across the page is a column of its own, so no margin shows that it ends short. */
function findRowsAfterHeadlines(columns: readonly TextRow[][]): TextRow[] {
  return listPairs(columns)
    .filter(([column]) => column.length <= MAX_HEADLINE_ROW_COUNT)
    .flatMap(([, nextColumn]) => nextColumn.slice(0, 1))
    .filter((row) => !startsInLowerCase(row.text));
}

function isParagraphBreak(rowBreak: RowBreak): boolean {
  const { previous, next } = rowBreak;
  if (LIST_BULLET.test(next.text) || followsHeading(rowBreak)) return true;
  const hasPunctuation = endsSentence(previous.text) || OTHER_PARAGRAPH_END.test(previous.text);
  if (startsInLowerCase(next.text)) return hasPunctuation && hasSpace(rowBreak, MID_SENTENCE);
  return hasPunctuation ? isBreakAfterSentence(rowBreak) : isBreakInMidSentence(rowBreak);
}

function followsHeading({ previous, next }: RowBreak): boolean {
  const unusedWidth = previous.indent + measureRemainingWidth(previous, next);
  return (
    next.spaceBefore >= HEADING.minSpaceAfter && unusedWidth - next.indent >= HEADING.minUnusedWidth
  );
}

function isBreakAfterSentence(rowBreak: RowBreak): boolean {
  const { previous, next, followsFirstRow, endsShort } = rowBreak;
  if (hasSpace(rowBreak, AFTER_SENTENCE)) return true;
  if (SPEAKER_CHANGE.test(previous.text.slice(-1) + next.text.charAt(0))) return true;
  // A block quotation or a hanging indent also indents the rows after its first.
  const continuesIndentedBlock =
    !followsFirstRow &&
    previous.indent > MIN_INDENT &&
    Math.abs(next.indent - previous.indent) < MIN_INDENT;
  return !continuesIndentedBlock && (next.indent > MIN_INDENT || endsShort);
}

/** Finds a break after a heading, or after a period that the recogniser missed. */
function isBreakInMidSentence(rowBreak: RowBreak): boolean {
  const { previous, next, endsShort } = rowBreak;
  // A sentence that fills its row continues after a figure or a spread's gutter.
  const isInterrupted =
    measureRemainingWidth(previous, next) < 0 &&
    next.indent < MIN_INDENT &&
    next.spaceBefore >= MIN_INTERRUPTION_SPACE;
  if (isInterrupted) return false;
  const isFurtherIndented = next.indent - previous.indent > MIN_INDENT;
  return hasSpace(rowBreak, MID_SENTENCE) || (endsShort && isFurtherIndented);
}

function hasSpace(
  { previous, next }: RowBreak,
  threshold: { minSpaceBefore: number; minSpareSpace: number },
): boolean {
  return (
    next.spaceBefore >= threshold.minSpaceBefore ||
    measureRemainingWidth(previous, next) >= threshold.minSpareSpace
  );
}
