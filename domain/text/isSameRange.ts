import type { TextRange } from "./types";

export function isSameRange(first: TextRange, second: TextRange): boolean {
  return first.start === second.start && first.end === second.end;
}
