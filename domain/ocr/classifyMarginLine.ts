import { isDeviceStatus } from "./isDeviceStatus";
import { getTypicalValue, getWidth } from "./lineGeometry";
import { parseEmbeddedLabel, parseStandaloneLabel } from "./readPageLabel";
import type { LayoutLine } from "./types";
import { containsJapanese, endsSentence, estimateTextWidth } from "./typography";

export type MarginLineKind =
  | "deviceStatus"
  | "pageNumber"
  /** A number at the body's font size, alone or beside capitals. It may number a chapter. */
  | "possiblePageNumber"
  | "numberedTitle"
  | "smallTitle"
  | "title"
  | "prose";

/** Font sizes relative to the body. Running heads are set smaller and headings larger. */
const MAX_SMALL_SIZE_RATIO = 0.9;
const MIN_HEADING_SIZE_RATIO = 1.3;
/** A box this much wider than its text needs spans the gap between a title and its number. */
const MIN_STRETCH_RATIO = 1.45;
/** Ink heights of Latin letters, in ems. */
const X_HEIGHT = 0.5;
const ASCENDER_HEIGHT = 0.23;
const DESCENDER_HEIGHT = 0.22;

const LOWER_CASE_CLAUSE = /( \p{Ll}[\p{L}’,;]*){6}/u;
const WORDS_IN_CAPITALS = /\p{Lu}{2} \p{Lu}{2}/u;
/** Excludes kanji numerals: they number sections, and their thin strokes measure as small. */
const TITLE_LETTER = /(?![一二三四五六七八九十])\p{L}/u;

/** Classifies a line at the top or bottom of a page by its wording and its font size. */
export function classifyMarginLine(
  line: LayoutLine,
  bodyLines: readonly LayoutLine[],
): MarginLineKind {
  const { text } = line;
  const { isSmall, isLarge, isStretched } = compareFontSize(line, bodyLines);
  const hasPageNumber = parseEmbeddedLabel(text) !== null;

  if (hasPageNumber && isStretched && !isLarge) return "numberedTitle";
  if (isProse(text)) return "prose";
  if (parseStandaloneLabel(text)) {
    if (isSmall) return "pageNumber";
    return isLarge || /^[A-Z]+$/.test(text) ? "title" : "possiblePageNumber";
  }
  if (isDeviceStatus(text)) return "deviceStatus";
  if (hasPageNumber && isSmall) return "numberedTitle";
  if (hasPageNumber && !isLarge && WORDS_IN_CAPITALS.test(text)) return "possiblePageNumber";
  return isSmall && TITLE_LETTER.test(text) ? "smallTitle" : "title";
}

function compareFontSize(
  line: LayoutLine,
  bodyLines: readonly LayoutLine[],
): { isSmall: boolean; isLarge: boolean; isStretched: boolean } {
  const getRatio = (estimateSize: (line: LayoutLine) => number): number =>
    estimateSize(line) / getTypicalValue(bodyLines, estimateSize);
  const thicknessRatio = getRatio(estimateSizeFromThickness);
  const widthRatio = getRatio(estimateSizeFromWidth);
  // Either estimate errs upwards, through box padding or letter spacing.
  const sizeRatio = Math.min(thicknessRatio, widthRatio);
  return {
    isSmall: sizeRatio <= MAX_SMALL_SIZE_RATIO,
    isLarge: sizeRatio >= MIN_HEADING_SIZE_RATIO,
    isStretched: widthRatio >= thicknessRatio * MIN_STRETCH_RATIO,
  };
}

function isProse(text: string): boolean {
  const hasFinalPunctuation = endsSentence(text) || /([,;:、]|\p{L}[-—]”?)$/u.test(text);
  // Old books end a running head in capitals with a period.
  const isMixedCase = /[\p{Ll}\p{Lo}"”]/u.test(text);
  return (hasFinalPunctuation && isMixedCase) || LOWER_CASE_CLAUSE.test(text);
}

function estimateSizeFromThickness({ text, thickness }: LayoutLine): number {
  if (containsJapanese(text)) return thickness;
  const ascender = /[^acegmnopqrsuvwxyz .,-]/.test(text) ? ASCENDER_HEIGHT : 0;
  const descender = /[gjpqyQ()[\]|/]/.test(text) ? DESCENDER_HEIGHT : 0;
  return thickness / (X_HEIGHT + ascender + descender);
}

function estimateSizeFromWidth(line: LayoutLine): number {
  return getWidth(line) / estimateTextWidth(line.text);
}
