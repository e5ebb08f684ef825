import { getCenterX, getOverlap, getTypicalValue, getWidth } from "./lineGeometry";
import { splitWhere } from "./sequences";
import type { LayoutLine } from "./types";

/** Parts of one printed line differ in y by at most this many line sizes. */
const ROW_TOLERANCE = 0.6;
/** They overlap along x by at most this fraction of the narrower part. */
const MAX_OVERLAP_FRACTION = 0.3;
/** In line sizes. The box of a narrower line gives an unreliable slope. */
const MIN_SLOPE_WIDTH = 6;

/** Orders the lines of `column` from the top, and groups the parts of each printed line. */
export function groupRows(column: readonly LayoutLine[], lineSize: number): LayoutLine[][] {
  const longLines = column.filter((line) => getWidth(line) >= MIN_SLOPE_WIDTH * lineSize);
  const columnCenterX = getTypicalValue(column, getCenterX);
  // On a curled page, lines are comparable only at a common x.
  const positions = column
    .map((line) => {
      const { slope } = longLines.includes(line) ? line : findNearestLine(line, longLines);
      return { line, y: line.centerY + slope * (columnCenterX - getCenterX(line)) };
    })
    .sort((a, b) => a.y - b.y);
  const rows = splitWhere(
    positions,
    (previous, { line, y }, row) =>
      y - previous.y > ROW_TOLERANCE * lineSize || row.some((part) => areStacked(part.line, line)),
  );
  return rows.map((row) => row.map(({ line }) => line).sort((a, b) => a.left - b.left));
}

function findNearestLine(line: LayoutLine, candidates: LayoutLine[]): LayoutLine {
  const distances = candidates.map((candidate) => Math.abs(candidate.centerY - line.centerY));
  return candidates[distances.indexOf(Math.min(...distances))] ?? line;
}

function areStacked(a: LayoutLine, b: LayoutLine): boolean {
  return getOverlap(a, b) > Math.min(getWidth(a), getWidth(b)) * MAX_OVERLAP_FRACTION;
}
