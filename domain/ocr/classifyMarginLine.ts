import { isDeviceStatus } from "./isDeviceStatus";
import { getCenterX, getExtent, getTypicalValue, getWidth } from "./lineGeometry";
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
/** Headings are rarely right-aligned or beside a bare number, so such a line may be less small. */
const MAX_LIKELY_HEAD_SIZE_RATIO = 0.96;
/** A box this much wider than its text needs spans the gap between a title and its number. */
const MIN_STRETCH_RATIO = 1.45;
/** A full line holds this fraction of the longest body line's text, and this many ems of it. */
const MIN_FULL_LINE_RATIO = 0.85;
const MIN_FULL_LINE_EMS = 15;
/** Ink heights of Latin letters in ems, tallest first. */
const ASCENTS = [
  { pattern: /[À-ÅÈ-ÖÙ-Ý]/, height: 0.91 },
  { pattern: /[bdfhkl]/, height: 0.73 },
  { pattern: /[^acegmnopqrsuvwxyz .,-]/, height: 0.69 },
];
const X_HEIGHT = 0.5;
const DESCENT = { pattern: /[gjpqyQ()[\]|/]/, height: 0.22 };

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
  const { sizeRatio, isStretched } = compareFontSize(line, bodyLines);
  const hasPageNumber = parseEmbeddedLabel(text) !== null;
  const isRightAligned =
    line.right > getExtent(bodyLines).right - line.thickness &&
    line.left > getTypicalValue(bodyLines, getCenterX);
  const isLikelyHead = hasPageNumber || isRightAligned;
  const isSmall = sizeRatio <= (isLikelyHead ? MAX_LIKELY_HEAD_SIZE_RATIO : MAX_SMALL_SIZE_RATIO);
  const isLarge = sizeRatio >= MIN_HEADING_SIZE_RATIO;

  if (hasPageNumber && isStretched) return "numberedTitle";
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
): { sizeRatio: number; isStretched: boolean } {
  const getRatio = (estimateSize: (line: LayoutLine) => number): number =>
    estimateSize(line) / getTypicalValue(bodyLines, estimateSize);
  // A recogniser may fit each box to its ink, or give every line of one font the same height.
  const thicknessRatio = Math.max(
    getRatio(estimateSizeFromThickness),
    getRatio(({ thickness }) => thickness),
  );
  const widthRatio = getRatio(estimateSizeFromWidth);
  // Box padding or letter spacing inflates either estimate, but a full line's width is reliable.
  const sizeRatio = isFullLine(line, bodyLines) ? widthRatio : Math.min(thicknessRatio, widthRatio);
  return { sizeRatio, isStretched: widthRatio >= thicknessRatio * MIN_STRETCH_RATIO };
}

function isFullLine(line: LayoutLine, bodyLines: readonly LayoutLine[]): boolean {
  const bodyTextWidth = Math.max(...bodyLines.map(({ text }) => estimateTextWidth(text)));
  const minTextWidth = Math.max(bodyTextWidth * MIN_FULL_LINE_RATIO, MIN_FULL_LINE_EMS);
  return estimateTextWidth(line.text) >= minTextWidth;
}

function isProse(text: string): boolean {
  const hasFinalPunctuation = endsSentence(text) || /([,;:、]|\p{L}[-—]”?)$/u.test(text);
  // Old books end a running head in capitals with a period.
  const isMixedCase = /[\p{Ll}\p{Lo}"”]/u.test(text);
  return (hasFinalPunctuation && isMixedCase) || LOWER_CASE_CLAUSE.test(text);
}

function estimateSizeFromThickness({ text, thickness }: LayoutLine): number {
  if (containsJapanese(text)) return thickness;
  const ascent = ASCENTS.find(({ pattern }) => pattern.test(text))?.height ?? X_HEIGHT;
  return thickness / (ascent + (DESCENT.pattern.test(text) ? DESCENT.height : 0));
}

function estimateSizeFromWidth(line: LayoutLine): number {
  return getWidth(line) / estimateTextWidth(line.text);
}
