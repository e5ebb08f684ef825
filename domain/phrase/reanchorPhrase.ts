import type { TextRange } from "@/domain/text/types";

import { findNearestRange } from "./findNearestRange";

interface PhraseAnchor extends TextRange {
  anchorText: string;
  rangeValid: boolean;
}

/**
 * Finds `phrase` in a changed `sourceText`: first by the text that was selected, then by its
 * edited text. A phrase that is not found keeps its offsets, so that a later edit can restore it.
 */
export function reanchorPhrase(
  sourceText: string,
  phrase: PhraseAnchor & { text: string },
): PhraseAnchor {
  for (const anchorText of new Set([phrase.anchorText, phrase.text])) {
    const range = findNearestRange(sourceText, anchorText, phrase.start);
    if (range) return { ...range, anchorText, rangeValid: true };
  }
  return { start: phrase.start, end: phrase.end, anchorText: phrase.anchorText, rangeValid: false };
}
