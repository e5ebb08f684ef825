import { getExtent, sortByCenterY } from "./lineGeometry";
import { listPairs, splitWhere } from "./sequences";
import type { LayoutLine, PageLayout } from "./types";

/** Empty space at `x` that runs through `band`, a sequence of consecutive lines. */
interface Gutter {
  x: number;
  band: LayoutLine[];
  leftLines: LayoutLine[];
  rightLines: LayoutLine[];
}

/** In line sizes. A narrower strip holds list markers or numbers, which are read with their rows. */
const MIN_COLUMN_WIDTH = 4;
/** In line sizes. Blocks this wide are separate pages even if no lines lie side by side. */
const MIN_PAGE_WIDTH = 16;
/** Lines whose centres are within this many line sizes lie side by side. */
const SIDE_BY_SIDE_TOLERANCE = 1;
/** Fewer pairs than this may be printed lines that the recogniser split in two. */
const MIN_SIDE_BY_SIDE_COUNT = 3;
/** A gutter that runs past this many lines needs only one pair, as beside a short last column. */
const LONG_GUTTER_LINE_COUNT = 8;

/** Returns the columns (pages of a spread, tiers of vertical text) in reading order. */
export function splitColumns({ lines, lineSize }: PageLayout): LayoutLine[][] {
  const parallelLines = lines.filter((line) => !line.isPerpendicular);
  const bodyLeft = getExtent(parallelLines).left;
  // Headlines and captions across vertical text are not part of any column.
  const perpendicularLines = lines
    .filter((line) => line.isPerpendicular)
    .sort((a, b) => a.left - b.left);
  return [
    ...perpendicularLines.filter((line) => line.left < bodyLeft).map((line) => [line]),
    ...splitRegion(sortByCenterY(parallelLines), lineSize),
    ...perpendicularLines.filter((line) => line.left >= bodyLeft).map((line) => [line]),
  ];
}

function splitRegion(sortedLines: LayoutLine[], lineSize: number): LayoutLine[][] {
  if (sortedLines.length === 0) return [];
  const gutter = findGutter(sortedLines, lineSize);
  if (!gutter) return [sortedLines];
  const { band, leftLines, rightLines } = gutter;
  const startIndex = sortedLines.findIndex((line) => line === band[0]);
  const regions = [
    sortedLines.slice(0, startIndex),
    leftLines,
    rightLines,
    sortedLines.slice(startIndex + band.length),
  ];
  return regions.flatMap((region) => splitRegion(region, lineSize));
}

/** Returns the gutter that has the most lines on its emptier side. */
function findGutter(sortedLines: LayoutLine[], lineSize: number): Gutter | undefined {
  const countLines = (gutter: Gutter): number =>
    Math.min(gutter.leftLines.length, gutter.rightLines.length);
  return listGutterPositions(sortedLines)
    .flatMap((x) => listGuttersAt(x, sortedLines))
    .sort((a, b) => countLines(b) - countLines(a) || b.band.length - a.band.length)
    .find((gutter) => separatesColumns(gutter, lineSize));
}

/** Returns each x where a line's end is followed by a line's start, with no other edge between. */
function listGutterPositions(lines: LayoutLine[]): number[] {
  const edges = lines
    .flatMap((line) => [
      { x: line.left, isStart: true },
      { x: line.right, isStart: false },
    ])
    .sort((a, b) => a.x - b.x);
  return listPairs(edges)
    .filter(([edge, nextEdge]) => !edge.isStart && nextEdge.isStart)
    .map(([edge, nextEdge]) => (edge.x + nextEdge.x) / 2);
}

function listGuttersAt(x: number, sortedLines: LayoutLine[]): Gutter[] {
  const crossesGutter = (line: LayoutLine): boolean => line.left < x && line.right > x;
  return splitWhere(
    sortedLines,
    (previous, line) => crossesGutter(previous) !== crossesGutter(line),
  )
    .map((band) => ({
      x,
      band,
      leftLines: band.filter((line) => line.left < x),
      rightLines: band.filter((line) => line.left >= x),
    }))
    .filter(({ leftLines, rightLines }) => leftLines.length > 0 && rightLines.length > 0);
}

function separatesColumns({ x, band, leftLines, rightLines }: Gutter, lineSize: number): boolean {
  const extents = [getExtent(leftLines), getExtent(rightLines)];
  const narrowerWidth = Math.min(...extents.map(({ left, right }) => right - left)) / lineSize;
  if (narrowerWidth < MIN_COLUMN_WIDTH) return false;
  const isOnLeft = (line: LayoutLine): boolean => line.left < x;
  const sideBySideCount = listPairs(band).filter(
    ([line, nextLine]) =>
      isOnLeft(line) !== isOnLeft(nextLine) &&
      nextLine.centerY - line.centerY < SIDE_BY_SIDE_TOLERANCE * lineSize,
  ).length;
  if (band.length < LONG_GUTTER_LINE_COUNT) return sideBySideCount >= MIN_SIDE_BY_SIDE_COUNT;
  return sideBySideCount > 0 || narrowerWidth >= MIN_PAGE_WIDTH;
}
