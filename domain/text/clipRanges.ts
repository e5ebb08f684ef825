import type { TextRange } from "./types";

/** The parts of `ranges` inside `window`, as offsets from the start of `window`. */
export function clipRanges(ranges: readonly TextRange[], window: TextRange): TextRange[] {
  return ranges
    .filter((range) => range.start < window.end && range.end > window.start)
    .map((range) => ({
      start: Math.max(range.start, window.start) - window.start,
      end: Math.min(range.end, window.end) - window.start,
    }));
}
