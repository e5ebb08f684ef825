import { joinWrappedLines } from "./joinWrappedLines";
import { getExtent, getTypicalValue, getYAt } from "./lineGeometry";
import { listPairs } from "./sequences";
import { getMedian, getQuantile } from "./statistics";
import type { LayoutLine, TextRow } from "./types";

interface EdgePoint {
  x: number;
  y: number;
}

/** Japanese brackets and stops fill half of their cell, and a box covers only the ink. */
const HALF_CELL = 0.5;
const HALF_CELL_START = /^[「『（〈《【〔]/;
const HALF_CELL_END = /[、。，．」』）〉》】〕]$/;

/** Row offsets at which edges are compared to measure the slant of a margin. */
const SLANT_ROW_OFFSETS = [2, 3, 4, 5, 6, 8];
/** Edges more than this many line sizes apart do not lie on the same margin. */
const MARGIN_TOLERANCE = 0.7;
const MIN_SLANT_SAMPLE_COUNT = 10;
/** The fraction of rows that may extend past a margin, through specks read as text. */
const MARGIN_QUANTILE = 0.08;
/** Below the median, so that paragraph spacing does not count as the line pitch. */
const PITCH_QUANTILE = 0.25;
/** The pitch is measured over this many rows on each side, because perspective changes it. */
const PITCH_WINDOW = 6;
/** A run of one-row paragraphs hides the pitch, so the column's tightest rows bound it. */
const TIGHTEST_PITCH_QUANTILE = 0.1;
const MAX_PITCH_VARIATION = 0.35;

/** Measures each row of one column against that column's margins and line pitch. */
export function measureRows(rows: readonly LayoutLine[][], lineSize: number): TextRow[] {
  const boxes = rows.map((row) => {
    const text = joinWrappedLines(row.map((line) => line.text));
    const { left, right } = getExtent(row);
    return {
      text,
      left: left / lineSize - (HALF_CELL_START.test(text) ? HALF_CELL : 0),
      right: right / lineSize + (HALF_CELL_END.test(text) ? HALF_CELL : 0),
      y: getTypicalValue(row, (line) => getYAt(line, line.left)) / lineSize,
    };
  });
  const indents = measureInsets(boxes.map(({ left, y }) => ({ x: left, y })));
  const trailingSpaces = measureInsets(boxes.map(({ right, y }) => ({ x: -right, y })));
  const extraSpaces = measureExtraSpaces(boxes.map(({ y }) => y));
  return boxes.map(({ text, left, right }, index) => ({
    text,
    width: right - left,
    indent: indents[index] ?? 0,
    trailingSpace: trailingSpaces[index] ?? 0,
    spaceBefore: extraSpaces[index - 1] ?? 0,
  }));
}

/** Returns each point's distance from the straight margin at low x, which perspective slants. */
function measureInsets(points: EdgePoint[]): number[] {
  const slants = SLANT_ROW_OFFSETS.flatMap((offset) => listPairs(points, offset))
    .filter(([a, b]) => Math.abs(b.x - a.x) < MARGIN_TOLERANCE && b.y > a.y)
    .map(([a, b]) => (b.x - a.x) / (b.y - a.y));
  const slant = slants.length >= MIN_SLANT_SAMPLE_COUNT ? getMedian(slants) : 0;
  const positions = points.map(({ x, y }) => x - slant * y);
  const margin = getQuantile(positions, MARGIN_QUANTILE);
  return positions.map((position) => position - margin);
}

function measureExtraSpaces(rowPositions: number[]): number[] {
  const distances = listPairs(rowPositions).map(([y, nextY]) => nextY - y);
  const maxPitch = getQuantile(distances, TIGHTEST_PITCH_QUANTILE) + MAX_PITCH_VARIATION;
  return distances.map((distance, index) => {
    const nearbyDistances = distances.slice(
      Math.max(0, index - PITCH_WINDOW),
      index + PITCH_WINDOW + 1,
    );
    return distance - Math.min(getQuantile(nearbyDistances, PITCH_QUANTILE), maxPitch);
  });
}
