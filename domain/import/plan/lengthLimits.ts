import type { Highlight, SkipReason } from "@/domain/import/types";
import { MAX_LENGTH } from "@/domain/limits";

import type { AdjustmentReason } from "./types";

/** These fields cannot be dropped without losing the user's words or the phrase's attribution. */
export function findSkipReason({ text, bookTitle, note }: Highlight): SkipReason | null {
  if (exceedsLimit(text, "sourceText")) return "textTooLong";
  if (exceedsLimit(bookTitle, "bookTitle")) return "bookTitleTooLong";
  return exceedsLimit(note, "note") ? "noteTooLong" : null;
}

export function omitLongFields(highlight: Highlight): Highlight {
  const { author, pageLabel, tagNames } = highlight;
  return {
    ...highlight,
    author: exceedsLimit(author, "author") ? null : author,
    pageLabel: exceedsLimit(pageLabel, "pageLabel") ? null : pageLabel,
    tagNames: tagNames.filter((name) => !exceedsLimit(name, "tagName")),
  };
}

export function listAdjustments(highlight: Highlight): AdjustmentReason[] {
  const reasons: AdjustmentReason[] = [];
  if (exceedsLimit(highlight.text, "phraseText")) reasons.push("phraseShortened");
  if (exceedsLimit(highlight.author, "author")) reasons.push("authorOmitted");
  if (exceedsLimit(highlight.pageLabel, "pageLabel")) reasons.push("pageLabelOmitted");
  if (highlight.tagNames.some((name) => exceedsLimit(name, "tagName"))) reasons.push("tagOmitted");
  return reasons;
}

function exceedsLimit(value: string | null, field: keyof typeof MAX_LENGTH): boolean {
  return value !== null && value.length > MAX_LENGTH[field];
}
