import type { LayoutLine } from "./types";

/** Line sizes between the digits of one number. The numbers of facing pages lie further apart. */
const MAX_DIGIT_DISTANCE = 2;

/**
 * Drops the digits of a page number that was recognised one digit a line. Some may be missing, and
 * the "2" and "3" of 239 would otherwise read as facing pages.
 */
export function removeSplitDigits(marginLines: LayoutLine[], lineSize: number): LayoutLine[] {
  const digitLines = marginLines.filter((line) => /^\d$/.test(line.text.normalize("NFKC")));
  const splitDigits = digitLines.filter((line) =>
    digitLines.some((other) => {
      const distance = Math.hypot(other.left - line.left, other.centerY - line.centerY);
      return other !== line && distance <= MAX_DIGIT_DISTANCE * lineSize;
    }),
  );
  return marginLines.filter((line) => !splitDigits.includes(line));
}
