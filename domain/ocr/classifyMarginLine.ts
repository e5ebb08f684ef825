import { isDeviceStatus } from "./isDeviceStatus";
import { getTypicalValue, getWidth } from "./lineGeometry";
import { parseEmbeddedLabel, parseStandaloneLabel } from "./readPageLabel";
import type { LayoutLine } from "./types";
import { containsJapanese, endsSentence, estimateTextWidth } from "./typography";

export type MarginLineKind =
  "deviceStatus" | "pageNumber" | "numberedTitle" | "smallTitle" | "title" | "prose";

/** Two independent estimates of a font's size, in pixels. */
export interface FontSize {
  fromThickness: number;
  fromWidth: number;
}

/** Font sizes relative to the body. Running heads are set smaller and headings larger. */
const MAX_SMALL_SIZE_RATIO = 0.9;
const MIN_HEADING_SIZE_RATIO = 1.3;
/** A box this much wider than its text needs spans the gap between a title and its number. */
const MIN_STRETCH_RATIO = 1.45;
/** Ink heights of Latin letters, in ems. */
const X_HEIGHT = 0.5;
const ASCENDER_HEIGHT = 0.23;
const DESCENDER_HEIGHT = 0.22;

export function measureBodyFontSize(lines: readonly LayoutLine[]): FontSize {
  return {
    fromThickness: getTypicalValue(lines, estimateSizeFromThickness),
    fromWidth: getTypicalValue(lines, estimateSizeFromWidth),
  };
}

/** Classifies an isolated line at the top or bottom of a page by its wording and font size. */
export function classifyMarginLine(line: LayoutLine, bodySize: FontSize): MarginLineKind {
  const { text } = line;
  const thicknessRatio = estimateSizeFromThickness(line) / bodySize.fromThickness;
  const widthRatio = estimateSizeFromWidth(line) / bodySize.fromWidth;
  // Either estimate errs upwards, through box padding or letter spacing.
  const sizeRatio = Math.min(thicknessRatio, widthRatio);
  const isSmall = sizeRatio <= MAX_SMALL_SIZE_RATIO;
  const isStretched = widthRatio >= thicknessRatio * MIN_STRETCH_RATIO;
  const hasPageNumber = parseEmbeddedLabel(text) !== null;

  if (isProse(text) && !(hasPageNumber && isStretched)) return "prose";
  if (parseStandaloneLabel(text)) {
    const isSectionNumber = /^[A-Z]+$/.test(text) ? !isSmall : sizeRatio >= MIN_HEADING_SIZE_RATIO;
    return isSectionNumber ? "title" : "pageNumber";
  }
  if (isDeviceStatus(text)) return "deviceStatus";
  if (hasPageNumber && (isSmall || isStretched)) return "numberedTitle";
  return isSmall && /\p{L}/u.test(text) ? "smallTitle" : "title";
}

function isProse(text: string): boolean {
  const hasFinalPunctuation = endsSentence(text) || /([,;:、]|\p{L}[-—]”?)$/u.test(text);
  // Old books end a running head in capitals with a period.
  return hasFinalPunctuation && /[\p{Ll}\p{Lo}"”]/u.test(text);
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
