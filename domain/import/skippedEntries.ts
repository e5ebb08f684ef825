import type { SkippedEntry, SkipReason } from "./types";

export function createSkippedEntry(
  { entryNumber, bookTitle, text }: Omit<SkippedEntry, "reason">,
  reason: SkipReason,
): SkippedEntry {
  return { entryNumber, reason, bookTitle, text };
}

export function sortByEntryNumber(entries: readonly SkippedEntry[]): SkippedEntry[] {
  return [...entries].sort((first, second) => first.entryNumber - second.entryNumber);
}
