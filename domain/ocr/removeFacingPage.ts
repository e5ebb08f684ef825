import { getCenterX, getExtent, getWidth } from "./lineGeometry";
import { getQuantile } from "./statistics";
import type { LayoutLine, PageLayout } from "./types";

/** A cut-off line ends within this many line sizes of the border: a space and a letter. */
const MAX_BORDER_DISTANCE = 1.5;
/** Line sizes by which perspective may move a fragment inside the body's extent. */
const EXTENT_TOLERANCE = 1;
const BODY_EXTENT_QUANTILE = 0.9;
/** Relative to the widest line. */
const MAX_FRAGMENT_WIDTH_RATIO = 0.6;
/** Fewer lines may be a close-up of three printed lines, each recognised in two parts. */
const MIN_PAGE_LINE_COUNT = 7;
const MIN_CUT_OFF_COUNT = 2;
const MIN_CUT_OFF_FRACTION = 0.3;

/** Removes a narrow strip of lines that lies beside the body and runs out of the image. */
export function removeFacingPage(layout: PageLayout): PageLayout {
  const { lines, lineSize } = layout;
  if (lines.length < MIN_PAGE_LINE_COUNT) return layout;

  const maxFragmentWidth = Math.max(...lines.map(getWidth)) * MAX_FRAGMENT_WIDTH_RATIO;
  const longLines = lines.filter((line) => getWidth(line) > maxFragmentWidth);
  const shortLines = lines.filter((line) => getWidth(line) <= maxFragmentWidth);
  const bodyLeft = getQuantile(
    longLines.map((line) => line.left),
    1 - BODY_EXTENT_QUANTILE,
  );
  const bodyRight = getQuantile(
    longLines.map((line) => line.right),
    BODY_EXTENT_QUANTILE,
  );
  const tolerance = EXTENT_TOLERANCE * lineSize;

  const strips = [
    shortLines.filter((line) => getCenterX(line) < bodyLeft && line.right < bodyLeft + tolerance),
    shortLines.filter((line) => getCenterX(line) > bodyRight && line.left > bodyRight - tolerance),
  ];
  const fragments = new Set(strips.flatMap((strip) => findFragments(strip, lineSize)));
  return { ...layout, lines: lines.filter((line) => !fragments.has(line)) };
}

function findFragments(strip: LayoutLine[], lineSize: number): LayoutLine[] {
  const cutOffLines = strip.filter(
    (line) => !line.isPerpendicular && line.borderDistance < MAX_BORDER_DISTANCE * lineSize,
  );
  const minCount = Math.max(MIN_CUT_OFF_COUNT, strip.length * MIN_CUT_OFF_FRACTION);
  if (cutOffLines.length < minCount) return [];
  const { left, right } = getExtent(cutOffLines);
  return strip.filter((line) => line.right > left && line.left < right);
}
