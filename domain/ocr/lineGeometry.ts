import { getWeightedMedian } from "./statistics";
import type { LayoutLine } from "./types";

export function getWidth(line: LayoutLine): number {
  return line.right - line.left;
}

export function getCenterX(line: LayoutLine): number {
  return (line.left + line.right) / 2;
}

/** Returns the y of the line's axis, extended to `x`. */
export function getYAt(line: LayoutLine, x: number): number {
  return line.centerY + line.slope * (x - getCenterX(line));
}

/** Returns the width that two lines share along x. It is negative if they are apart. */
export function getOverlap(a: LayoutLine, b: LayoutLine): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function getExtent(lines: readonly LayoutLine[]): { left: number; right: number } {
  return {
    left: Math.min(...lines.map((line) => line.left)),
    right: Math.max(...lines.map((line) => line.right)),
  };
}

export function sortByCenterY(lines: readonly LayoutLine[]): LayoutLine[] {
  return [...lines].sort((a, b) => a.centerY - b.centerY);
}

/** Returns the median of `getValue`, weighted by width so that fragments count for little. */
export function getTypicalValue(
  lines: readonly LayoutLine[],
  getValue: (line: LayoutLine) => number,
): number {
  return getWeightedMedian(
    lines.map((line) => ({ value: getValue(line), weight: getWidth(line) })),
  );
}
