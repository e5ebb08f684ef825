import { isDeviceStatus } from "./isDeviceStatus";
import { getCenterX, getExtent, getWidth } from "./lineGeometry";
import { parseStandaloneLabel } from "./readPageLabel";
import type { LayoutLine, Margins, PageLayout } from "./types";

/** A vertical line of at least this many line sizes belongs to the body. */
const MIN_BODY_LINE_WIDTH = 3;
/** Horizontal text is a headline from this many line sizes tall. */
const MIN_HEADLINE_SIZE = 1.4;
const CAPTION = /。|^「.*」$/;

/** Finds the horizontal text above and below the body of a page that is set vertically. */
export function findVerticalMargins({ lines, lineSize }: PageLayout): Margins {
  const bodyLines = lines.filter(
    (line) => !line.isPerpendicular && getWidth(line) >= MIN_BODY_LINE_WIDTH * lineSize,
  );
  if (bodyLines.length === 0) return { header: [], footer: [] };
  // In reading coordinates, x runs down a vertical page and y runs to the left.
  const { left, right } = getExtent(bodyLines);
  const linesAbove = lines.filter((line) => getCenterX(line) < left);
  const linesBelow = lines.filter((line) => getCenterX(line) > right);
  return {
    header: selectMarginLines(linesAbove, lineSize),
    footer: selectMarginLines(linesBelow, lineSize),
  };
}

function selectMarginLines(lines: LayoutLine[], lineSize: number): LayoutLine[] {
  const hasCaption = lines.some((line) => CAPTION.test(line.text));
  const isRunningHead = (line: LayoutLine): boolean =>
    !hasCaption && getWidth(line) < MIN_HEADLINE_SIZE * lineSize;
  return lines
    .filter(
      (line) => isRunningHead(line) || isDeviceStatus(line.text) || parseStandaloneLabel(line.text),
    )
    .sort((a, b) => b.centerY - a.centerY);
}
