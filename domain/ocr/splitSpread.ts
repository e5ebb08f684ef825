import { getWidth } from "./lineGeometry";
import type { LayoutLine, PageLayout } from "./types";

/** Line sizes between facing pages. In vertical text, a blank line leaves a smaller space. */
const MIN_HORIZONTAL_GUTTER = 2.5;
const MIN_VERTICAL_GUTTER = 5;
/** Each page has this many lines of at least MIN_BODY_LINE_WIDTH line sizes. */
const MIN_BODY_LINE_COUNT = 4;
const MIN_BODY_LINE_WIDTH = 12;

/** Returns the one or two pages in a photo, in reading order. Each has its own tilt and margins. */
export function splitSpread(layout: PageLayout): PageLayout[] {
  const { lines, lineSize, isVertical } = layout;
  const getSpan = (line: LayoutLine): { start: number; end: number } =>
    isVertical ? { start: line.centerY, end: line.centerY } : { start: line.left, end: line.right };
  const sortedLines = [...lines].sort((a, b) => getSpan(a).start - getSpan(b).start);

  let pages = [layout];
  let widestGutter = (isVertical ? MIN_VERTICAL_GUTTER : MIN_HORIZONTAL_GUTTER) * lineSize;
  let previousEnd = -Infinity;
  for (const [index, { start, end }] of sortedLines.map(getSpan).entries()) {
    const gutter = start - previousEnd;
    previousEnd = Math.max(previousEnd, end);
    if (gutter < widestGutter) continue;
    const sides = [sortedLines.slice(0, index), sortedLines.slice(index)];
    if (sides.every((side) => isPage(side, lineSize))) {
      pages = sides.map((side) => ({ ...layout, lines: side }));
      widestGutter = gutter;
    }
  }
  return pages;
}

function isPage(lines: LayoutLine[], lineSize: number): boolean {
  const bodyLines = lines.filter((line) => getWidth(line) >= MIN_BODY_LINE_WIDTH * lineSize);
  return bodyLines.length >= MIN_BODY_LINE_COUNT;
}
