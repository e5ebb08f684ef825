import { findVerseRows } from "./findVerseRows";
import { isJustified, measureSpareSpace } from "./lineWrapping";
import { splitWhere } from "./sequences";
import type { TextRow } from "./types";
import { endsSentence, startsInLowerCase } from "./typography";

/** In line sizes. */
const MIN_INDENT = 0.5;
const MIN_JUSTIFIED_TRAILING_SPACE = 0.8;

/** Evidence that ends a paragraph: spacing in line pitches and spare space in line sizes. */
const AFTER_PUNCTUATION = { spacingRatio: 1.25, spareSpace: 0.7 };
const WITHOUT_PUNCTUATION = { spacingRatio: 1.6, spareSpace: 2.5 };

/** Besides a sentence's end: an introduction, an interruption or a note reference. */
const OTHER_PARAGRAPH_END = /([:：—―]["”’]?|[.!?]["”’]?[\d*†]+)$/;
const CLOSING_QUOTE = /["'”’」』]$/;
const OPENING_QUOTE = /^["'“‘「『]/;
const LIST_BULLET = /^[•●■◆▪]/;

/** Groups the rows of `columns` into paragraphs. A paragraph may continue in the next column. */
export function groupParagraphs(columns: readonly TextRow[][]): string[][] {
  const rows = columns.flat();
  const verseRows = new Set(columns.flatMap(findVerseRows));
  const isPageJustified = isJustified(rows);
  const paragraphs = splitWhere(rows, (previous, row, paragraph) => {
    if (verseRows.has(row) || LIST_BULLET.test(row.text)) return true;
    const hasPunctuation = endsSentence(previous.text) || OTHER_PARAGRAPH_END.test(previous.text);
    if (startsInLowerCase(row.text)) {
      return hasPunctuation && isSetApart(previous, row, WITHOUT_PUNCTUATION);
    }
    const endsShort = isPageJustified && previous.trailingSpace > MIN_JUSTIFIED_TRAILING_SPACE;
    if (!hasPunctuation) {
      const isFurtherIndented = row.indent - previous.indent > MIN_INDENT;
      return isSetApart(previous, row, WITHOUT_PUNCTUATION) || (endsShort && isFurtherIndented);
    }
    if (isSetApart(previous, row, AFTER_PUNCTUATION) || isSpeakerChange(previous, row)) return true;
    // A block quotation or a hanging indent also indents the rows after its first.
    const isIndentedBlock =
      paragraph.length > 1 &&
      previous.indent > MIN_INDENT &&
      Math.abs(row.indent - previous.indent) < MIN_INDENT;
    return !isIndentedBlock && (row.indent > MIN_INDENT || endsShort);
  });
  return paragraphs.map((paragraph) => paragraph.map((row) => row.text));
}

function isSetApart(
  previous: TextRow,
  row: TextRow,
  threshold: { spacingRatio: number; spareSpace: number },
): boolean {
  return (
    row.spacingRatio >= threshold.spacingRatio ||
    measureSpareSpace(previous, row) >= threshold.spareSpace
  );
}

function isSpeakerChange(previous: TextRow, row: TextRow): boolean {
  return CLOSING_QUOTE.test(previous.text) && OPENING_QUOTE.test(row.text);
}
