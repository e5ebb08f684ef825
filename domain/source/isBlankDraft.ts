import type { Draft } from "./types";

/** Whether discarding `draft` loses nothing, and so needs no question. */
export function isBlankDraft({ pages, text, pageLabel, comment }: Draft): boolean {
  return pages.length === 0 && (text + pageLabel + comment).trim() === "";
}
