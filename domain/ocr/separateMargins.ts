import { classifyMarginLine, measureBodyFontSize, type MarginLineKind } from "./classifyMarginLine";
import { getExtent, getOverlap, getWidth, getYAt, getCenterX, sortByCenterY } from "./lineGeometry";
import { parseStandaloneLabel } from "./readPageLabel";
import { getQuantile } from "./statistics";
import type { LayoutLine, PageLayout } from "./types";

interface Margins {
  header: LayoutLine[];
  footer: LayoutLine[];
}

/** A photo with no more lines than this is a close-up, which shows no margins. */
const MAX_CLOSE_UP_LINE_COUNT = 3;
/** Lines within this many line sizes of the outermost line share its row. */
const ROW_TOLERANCE = 1;
/** A header or footer lies at least this many line pitches from the body. */
const MIN_GAP_RATIO = 1.25;
/** Below the median, so that paragraph spacing does not count as the line pitch. */
const PITCH_QUANTILE = 0.3;
/** In line sizes. It bounds the pitch on a page with too few lines to measure it. */
const MAX_PITCH = 2;
/** A vertical line of at least this many line sizes belongs to the body. */
const MIN_VERTICAL_BODY_WIDTH = 3;
/** A horizontal line over vertical text is a headline from this many line sizes thick. */
const MIN_HEADLINE_THICKNESS = 1.4;

/** Separates running heads, page numbers and a screenshot's status lines from the body. */
export function separateMargins(layout: PageLayout): Margins & { body: PageLayout } {
  if (layout.lines.length <= MAX_CLOSE_UP_LINE_COUNT)
    return { header: [], footer: [], body: layout };
  const { header, footer } = layout.isVertical
    ? findVerticalMargins(layout)
    : findHorizontalMargins(layout);
  const lines = layout.lines.filter((line) => !header.includes(line) && !footer.includes(line));
  return { header, footer, body: { ...layout, lines } };
}

function findHorizontalMargins({ lines, lineSize }: PageLayout): Margins {
  const bodySize = measureBodyFontSize(lines);
  let remainingLines = sortByCenterY(lines);
  const minGap = measurePitch(remainingLines, lineSize) * MIN_GAP_RATIO;

  /** Removes and returns the row at `edge` if it is isolated and has one of `expectedKinds`. */
  function takeRow(edge: "top" | "bottom", expectedKinds: MarginLineKind[]): LayoutLine[] {
    const edgeY = remainingLines.at(edge === "top" ? 0 : -1)?.centerY ?? 0;
    const row = remainingLines.filter(
      (line) => Math.abs(line.centerY - edgeY) < ROW_TOLERANCE * lineSize,
    );
    const otherLines = remainingLines.filter((line) => !row.includes(line));
    const kinds = row.map((line) => classifyMarginLine(line, bodySize));
    const isMarginRow =
      otherLines.length > 0 &&
      kinds.some((kind) => expectedKinds.includes(kind)) &&
      !kinds.includes("prose") &&
      row.every((line) => measureGap(line, otherLines) >= minGap);
    if (!isMarginRow) return [];
    remainingLines = otherLines;
    return row.sort((a, b) => a.left - b.left);
  }

  const footer = takeRow("bottom", ["deviceStatus", "pageNumber", "numberedTitle"]);
  const statusBar = takeRow("top", ["deviceStatus"]);
  const runningHead = takeRow("top", ["pageNumber", "numberedTitle", "smallTitle"]);
  return { header: [...statusBar, ...runningHead], footer };
}

/** Returns the distance from `line` to the nearest of `otherLines` directly above or below it. */
function measureGap(line: LayoutLine, otherLines: LayoutLine[]): number {
  const overlappingLines = otherLines.filter((other) => getOverlap(line, other) > 0);
  return Math.min(
    ...overlappingLines.map((other) => Math.abs(getYAt(other, getCenterX(line)) - line.centerY)),
  );
}

function measurePitch(sortedLines: LayoutLine[], lineSize: number): number {
  const distances = sortedLines.flatMap((line, index) => {
    const nextLine = sortedLines.slice(index + 1).find((other) => getOverlap(line, other) > 0);
    return nextLine ? [nextLine.centerY - line.centerY] : [];
  });
  return Math.min(getQuantile(distances, PITCH_QUANTILE), MAX_PITCH * lineSize);
}

/** On a vertical page the top margin lies before the lines' start, and the bottom past their end. */
function findVerticalMargins({ lines, lineSize }: PageLayout): Margins {
  const bodyLines = lines.filter(
    (line) => getWidth(line) >= MIN_VERTICAL_BODY_WIDTH * lineSize && !line.isPerpendicular,
  );
  if (bodyLines.length === 0) return { header: [], footer: [] };
  const { left, right } = getExtent(bodyLines);
  return {
    header: selectRunningLines(
      lines.filter((line) => line.right < left),
      lineSize,
    ),
    footer: selectRunningLines(
      lines.filter((line) => line.left > right),
      lineSize,
    ),
  };
}

function selectRunningLines(marginLines: LayoutLine[], lineSize: number): LayoutLine[] {
  const hasCaption = marginLines.some((line) => /。|^「.*」$/.test(line.text));
  const isRunningHead = (line: LayoutLine): boolean =>
    !hasCaption && getWidth(line) < MIN_HEADLINE_THICKNESS * lineSize;
  return marginLines
    .filter((line) => parseStandaloneLabel(line.text) !== null || isRunningHead(line))
    .sort((a, b) => b.centerY - a.centerY);
}
