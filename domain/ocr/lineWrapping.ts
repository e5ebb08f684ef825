import { getFraction } from "./statistics";
import type { TextRow } from "./types";
import { endsSentence, estimateTextWidth } from "./typography";

/** A Japanese character with the marks that may not be parted from it, or a Latin word. */
const FIRST_UNBREAKABLE_UNIT =
  /^[「『（]*[ぁ-ヿ\u3400-\u9fff…―][、。」』）！？ーっゃゅょッャュョ々…―]*|^[^\sぁ-ヿ\u3400-\u9fff]*/;
/** A row that ends within this many line sizes of the right margin is flush with it. */
const FLUSH_TOLERANCE = 0.5;
const MIN_JUSTIFIED_ROW_COUNT = 3;
const MIN_JUSTIFIED_FRACTION = 0.7;

/**
 * Returns the line sizes that would be left on `row` after the first word of `nextRow`.
 * A positive value shows that the author ended the row, not the margin.
 */
export function measureRemainingWidth(row: TextRow, nextRow: TextRow): number {
  const firstUnit = FIRST_UNBREAKABLE_UNIT.exec(nextRow.text)?.[0] ?? "";
  const emSize = row.width / estimateTextWidth(row.text);
  return row.trailingSpace - estimateTextWidth(` ${firstUnit}`) * emSize;
}

/** Returns true if most rows that end in mid-sentence are flush with the right margin. */
export function isJustified(rows: readonly TextRow[]): boolean {
  const wrappedRows = rows.filter((row) => !endsSentence(row.text));
  return (
    wrappedRows.length >= MIN_JUSTIFIED_ROW_COUNT &&
    getFraction(wrappedRows, (row) => Math.abs(row.trailingSpace) < FLUSH_TOLERANCE) >=
      MIN_JUSTIFIED_FRACTION
  );
}
