import type { LayoutLine, OcrLine, OcrPage, PageLayout, TextRow } from "@/domain/ocr/types";
import { estimateTextWidth } from "@/domain/ocr/typography";

export const LINE_SIZE = 20;
const LINE_PITCH = 30;
export const BODY_TEXT = "the tide went out and left the boats on their sides";
const IMAGE_SIZE = 1200;

/** Returns a line whose width suits `text` at `fontSize`. */
export function createLine(
  text: string,
  left: number,
  centerY: number,
  fontSize = LINE_SIZE,
): LayoutLine {
  const right = left + estimateTextWidth(text) * fontSize;
  const borderDistance = Math.min(left, IMAGE_SIZE - right);
  return {
    text,
    left,
    right,
    centerY,
    thickness: fontSize,
    slope: 0,
    isPerpendicular: false,
    borderDistance,
  };
}

export function createColumn(texts: string[], left = 100, firstY = 200): LayoutLine[] {
  return texts.map((text, index) => createLine(text, left, firstY + index * LINE_PITCH));
}

/** Returns `lineCount` full lines, about 430 pixels wide. */
export function createBody(lineCount: number, left = 100, firstY = 200): LayoutLine[] {
  return createColumn(Array<string>(lineCount).fill(BODY_TEXT), left, firstY);
}

export function createLayout(lines: LayoutLine[]): PageLayout {
  return { lines, lineSize: LINE_SIZE, isVertical: false };
}

/** Returns a row that fills its column, unless `overrides` says otherwise. */
export function createRow(text: string, overrides: Partial<TextRow> = {}): TextRow {
  return {
    text,
    width: estimateTextWidth(text),
    indent: 0,
    trailingSpace: 0,
    spaceBefore: 0,
    ...overrides,
  };
}

/** Returns a page with one block for each line, turned clockwise about the image's centre. */
export function createRotatedPage(lines: LayoutLine[], degrees: number): OcrPage {
  const blocks = lines.map((line) => ({ lines: [rotateLine(line, (degrees * Math.PI) / 180)] }));
  return { imageWidth: IMAGE_SIZE, imageHeight: IMAGE_SIZE, blocks };
}

export function listTexts(items: readonly { text: string }[]): string[] {
  return items.map((item) => item.text);
}

function rotateLine({ text, left, right, centerY, thickness }: LayoutLine, angle: number): OcrLine {
  const center = IMAGE_SIZE / 2;
  const rotatePoint = (x: number, y: number): { x: number; y: number } => ({
    x: center + (x - center) * Math.cos(angle) - (y - center) * Math.sin(angle),
    y: center + (x - center) * Math.sin(angle) + (y - center) * Math.cos(angle),
  });
  const top = centerY - thickness / 2;
  const bottom = centerY + thickness / 2;
  return {
    text,
    cornerPoints: [
      rotatePoint(left, top),
      rotatePoint(right, top),
      rotatePoint(right, bottom),
      rotatePoint(left, bottom),
    ],
  };
}
