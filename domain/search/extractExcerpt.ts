import { trimRange } from "@/domain/text/trimRange";

import { findMatchRanges } from "./findMatchRanges";

const LENGTH_BEFORE_MATCH = 24;
const LENGTH_AFTER_MATCH = 160;

/** The first match of `query` in `text` with some context, on one line. Null without a match. */
export function extractExcerpt(text: string, query: string): string | null {
  const [match] = findMatchRanges(text, query, 1);
  if (!match) return null;

  const context =
    trimRange(text, {
      start: match.start - LENGTH_BEFORE_MATCH,
      end: match.end + LENGTH_AFTER_MATCH,
    }) ?? match;
  const textBefore = text.slice(context.start, match.start);
  const prefix = context.start > 0 ? `…${textBefore.replace(/^\S* /, "")}` : textBefore;
  const suffix = context.end < text.length ? "…" : "";
  return (prefix + text.slice(match.start, context.end) + suffix).replace(/\s+/g, " ");
}
