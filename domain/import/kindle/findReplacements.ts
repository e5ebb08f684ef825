import { containsWholeWords } from "@/domain/text/containsWholeWords";

import { PositionIndex } from "./PositionIndex";
import type { Clipping } from "./types";

/**
 * A Kindle appends a new entry each time a highlight is resized and keeps the old ones.
 * Maps each outdated highlight to the last version of it in the file.
 */
export function findReplacements(highlights: readonly Clipping[]): Map<Clipping, Clipping> {
  const replacements = new Map<Clipping, Clipping>();
  const index = new PositionIndex();
  for (const highlight of highlights) {
    for (const earlier of index.findOverlapping(highlight)) {
      if (!replacements.has(earlier) && isSameHighlight(earlier, highlight)) {
        replacements.set(earlier, highlight);
      }
    }
    index.add(highlight);
  }

  // In reverse order, each next version already points to the last one.
  for (const [outdated, nextVersion] of [...replacements].reverse()) {
    replacements.set(outdated, replacements.get(nextVersion) ?? nextVersion);
  }
  return replacements;
}

function hasNestedText(first: Clipping, second: Clipping): boolean {
  return containsWholeWords(first.text, second.text) || containsWholeWords(second.text, first.text);
}

/** A page is too coarse to prove a resize: a word may be highlighted apart from its sentence. */
function isSameHighlight(earlier: Clipping, later: Clipping): boolean {
  return later.locations ? hasNestedText(earlier, later) : earlier.text === later.text;
}
