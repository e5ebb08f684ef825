import { getWeightedMedian } from "./statistics";
import type { LayoutLine, OcrLine, OcrPage, PageLayout } from "./types";
import { containsJapanese, estimateTextWidth } from "./typography";

interface Point {
  x: number;
  y: number;
}

/** A line's box in image coordinates. `angle` is the direction of its longer side, in radians. */
interface OrientedBox {
  text: string;
  center: Point;
  angle: number;
  length: number;
  thickness: number;
}

/** The box of a shorter text, such as "I", does not show which way the text runs. */
const MIN_DIRECTIONAL_TEXT_LENGTH = 3;
const MIN_PERPENDICULAR_ASPECT_RATIO = 1.5;

/** Converts the lines of `page` to reading coordinates. Returns null if any lacks geometry. */
export function measureLayout(page: OcrPage): PageLayout | null {
  const lines = page.blocks.flatMap((block) => block.lines).filter((line) => line.text.trim());
  const boxes = lines.map(measureBox).filter((box) => box !== null);
  if (boxes.length === 0 || boxes.length < lines.length) return null;

  const getBoxMedian = (getValue: (box: OrientedBox) => number): number =>
    getWeightedMedian(boxes.map((box) => ({ value: getValue(box), weight: box.length })));
  const pageAngle = getBoxMedian((box) => box.angle);
  return {
    lines: boxes.map((box) => rotateBox(box, pageAngle, page)),
    // Curl and furigana inflate the first estimate; wide letter spacing inflates the second.
    lineSize: Math.min(
      getBoxMedian((box) => box.thickness),
      getBoxMedian((box) => box.length / estimateTextWidth(box.text)),
    ),
    isVertical: isSteepAngle(pageAngle) && boxes.some((box) => containsJapanese(box.text)),
  };
}

function measureBox(line: OcrLine): OrientedBox | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = listCorners(line);
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  const leftMidpoint = getMidpoint(topLeft, bottomLeft);
  const rightMidpoint = getMidpoint(topRight, bottomRight);
  const width = measureSegment(leftMidpoint, rightMidpoint);
  const height = measureSegment(
    getMidpoint(topLeft, topRight),
    getMidpoint(bottomLeft, bottomRight),
  );
  if (!(width.length > 0 && height.length > 0)) return null;
  const [longSide, shortSide] = width.length >= height.length ? [width, height] : [height, width];
  return {
    text: line.text.trim(),
    center: getMidpoint(leftMidpoint, rightMidpoint),
    angle: longSide.angle,
    length: longSide.length,
    thickness: shortSide.length,
  };
}

function listCorners({ cornerPoints, frame }: OcrLine): readonly Point[] {
  if (cornerPoints?.length === 4) return cornerPoints;
  if (!frame) return [];
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

function rotateBox(box: OrientedBox, pageAngle: number, page: OcrPage): LayoutLine {
  const { x, y } = box.center;
  const centerX = x * Math.cos(pageAngle) + y * Math.sin(pageAngle);
  const isTall = isSteepAngle(box.angle - pageAngle);
  const isPerpendicular =
    isTall &&
    box.text.length >= MIN_DIRECTIONAL_TEXT_LENGTH &&
    box.length >= box.thickness * MIN_PERPENDICULAR_ASPECT_RATIO;
  const halfWidth = (isTall ? box.thickness : box.length) / 2;
  const centerBorderDistance = isSteepAngle(pageAngle)
    ? Math.min(y, page.imageHeight - y)
    : Math.min(x, page.imageWidth - x);
  return {
    text: box.text,
    left: centerX - halfWidth,
    right: centerX + halfWidth,
    centerY: y * Math.cos(pageAngle) - x * Math.sin(pageAngle),
    thickness: isTall && !isPerpendicular ? box.length : box.thickness,
    slope: isTall ? 0 : Math.tan(box.angle - pageAngle),
    isPerpendicular,
    borderDistance: centerBorderDistance - halfWidth,
  };
}

function isSteepAngle(angle: number): boolean {
  return Math.abs(Math.sin(angle)) > Math.SQRT1_2;
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function measureSegment(start: Point, end: Point): { angle: number; length: number } {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return { angle: Math.atan2(deltaY, deltaX), length: Math.hypot(deltaX, deltaY) };
}
