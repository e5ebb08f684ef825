import type { EntryReport, SkippedEntry } from "./types";

export function createEntryReport<Reason extends string>(
  { entryNumber, bookTitle, text }: Omit<EntryReport<Reason>, "reason">,
  reason: Reason,
): EntryReport<Reason> {
  return { entryNumber, reason, bookTitle, text };
}

export function sortByEntryNumber(entries: readonly SkippedEntry[]): SkippedEntry[] {
  return [...entries].sort((first, second) => first.entryNumber - second.entryNumber);
}
