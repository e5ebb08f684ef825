import { classifyMarginLine, type MarginLineKind } from "./classifyMarginLine";
import { getCenterX, getOverlap, getTypicalValue, getYAt, sortByCenterY } from "./lineGeometry";
import { getQuantile } from "./statistics";
import type { LayoutLine, Margins, PageLayout } from "./types";

/** The outermost row at the top or bottom of a page. */
interface EdgeRow {
  lines: LayoutLine[];
  kinds: MarginLineKind[];
  isIsolated: boolean;
}

/** The body's size, pitch and slope are sampled near the edge, because perspective varies them. */
const SAMPLE_LINE_COUNT = 12;
/** Lines within this many line sizes of the outermost line share its row. */
const ROW_TOLERANCE = 1;
/** The distance from a header or footer to the body exceeds the pitch by this many line sizes. */
const MIN_EXTRA_GAP = 0.25;
/** Below the median, so that paragraph spacing does not count as the line pitch. */
const PITCH_QUANTILE = 0.3;
/** In line sizes. It bounds the pitch on a page with too few lines to measure it. */
const MAX_PITCH = 2;
/** A status bar lies within this many line sizes of the image's top. */
const MAX_STATUS_BAR_Y = 4;
/** Fewer lines may be an excerpt, whose small first line is a subheading. */
const MIN_PAGE_LINE_COUNT = 15;

/** Finds the header and footer of a page that is set horizontally. */
export function findHorizontalMargins({ lines, lineSize }: PageLayout): Margins {
  const linesFromTop = sortByCenterY(lines);
  const bottomRow = measureEdgeRow([...linesFromTop].reverse(), lineSize);
  const footer = selectRow(bottomRow, [
    "deviceStatus",
    "pageNumber",
    "possiblePageNumber",
    "numberedTitle",
  ]);

  const topRow = measureEdgeRow(linesFromTop, lineSize);
  const isAtImageTop = topRow.lines.every((line) => line.centerY < MAX_STATUS_BAR_Y * lineSize);
  const statusBar = isAtImageTop ? selectRow(topRow, ["deviceStatus"]) : [];

  const headKinds: MarginLineKind[] = ["pageNumber", "numberedTitle"];
  const isWholePage = footer.length + statusBar.length > 0 || lines.length >= MIN_PAGE_LINE_COUNT;
  if (isWholePage) headKinds.push("smallTitle");
  // A page with a footer is numbered there, so a full-size number at its top is a chapter's.
  if (footer.length === 0) headKinds.push("possiblePageNumber");
  const headRow = measureEdgeRow(
    linesFromTop.filter((line) => !statusBar.includes(line)),
    lineSize,
  );
  return { header: [...statusBar, ...selectRow(headRow, headKinds)], footer };
}

function selectRow(
  { lines, kinds, isIsolated }: EdgeRow,
  expectedKinds: MarginLineKind[],
): LayoutLine[] {
  const isMarginRow =
    (isIsolated || kinds.every((kind) => kind === "pageNumber")) &&
    kinds.some((kind) => expectedKinds.includes(kind)) &&
    !kinds.includes("prose");
  return isMarginRow ? lines : [];
}

function measureEdgeRow(linesFromEdge: LayoutLine[], lineSize: number): EdgeRow {
  const nearbyLines = linesFromEdge.slice(0, SAMPLE_LINE_COUNT);
  const slope = getTypicalValue(nearbyLines, (line) => line.slope);
  const getLevel = (line: LayoutLine): number => line.centerY - slope * getCenterX(line);
  const [edgeLevel = 0] = nearbyLines.map(getLevel);
  const lines = nearbyLines
    .filter((line) => Math.abs(getLevel(line) - edgeLevel) < ROW_TOLERANCE * lineSize)
    .sort((a, b) => a.left - b.left);

  const bodyLines = linesFromEdge
    .filter((line) => !lines.includes(line))
    .slice(0, SAMPLE_LINE_COUNT);
  if (bodyLines.length === 0) return { lines: [], kinds: [], isIsolated: false };
  const minGap = measurePitch(bodyLines, lineSize) + MIN_EXTRA_GAP * lineSize;
  return {
    lines,
    kinds: lines.map((line) => classifyMarginLine(line, bodyLines)),
    isIsolated: lines.every((line) => measureGap(line, bodyLines) >= minGap),
  };
}

/** Returns the distance to the nearest of `otherLines` directly above or below, or Infinity. */
function measureGap(line: LayoutLine, otherLines: LayoutLine[]): number {
  const distances = otherLines
    .filter((other) => getOverlap(line, other) > 0)
    .map((other) => {
      const sharedX = Math.max(line.left, other.left) + getOverlap(line, other) / 2;
      return Math.abs(getYAt(other, sharedX) - getYAt(line, sharedX));
    });
  return Math.min(...distances);
}

function measurePitch(orderedLines: LayoutLine[], lineSize: number): number {
  const gaps = orderedLines.map((line, index) => measureGap(line, orderedLines.slice(index + 1)));
  return Math.min(getQuantile(gaps, PITCH_QUANTILE), MAX_PITCH * lineSize);
}
