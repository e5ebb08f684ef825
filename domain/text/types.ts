/** A half-open range of UTF-16 code units. */
export interface TextRange {
  start: number;
  end: number;
}
