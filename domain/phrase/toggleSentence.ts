import { isSameRange } from "@/domain/text/isSameRange";
import type { TextRange } from "@/domain/text/types";

/**
 * The selection after a tap on `sentences[tappedIndex]`. It is always a run of adjacent sentences:
 * a neighbour extends it, either end shrinks it, and any other sentence starts a new one.
 */
export function toggleSentence(
  sentences: readonly TextRange[],
  selection: TextRange | null,
  tappedIndex: number,
): TextRange | null {
  const tapped = sentences[tappedIndex] ?? null;
  if (!selection || !tapped) return tapped;
  const previous = sentences[tappedIndex - 1];
  const next = sentences[tappedIndex + 1];

  if (isSameRange(tapped, selection)) return null;
  if (previous?.end === selection.end) return { start: selection.start, end: tapped.end };
  if (next?.start === selection.start) return { start: tapped.start, end: selection.end };
  if (next && tapped.start === selection.start) return { start: next.start, end: selection.end };
  if (previous && tapped.end === selection.end)
    return { start: selection.start, end: previous.end };
  return tapped;
}
