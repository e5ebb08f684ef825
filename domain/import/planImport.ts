import { groupBy } from "@/domain/groupBy";

import { ExistingPhraseIndex } from "./plan/ExistingPhraseIndex";
import { groupByBook } from "./plan/groupByBook";
import { findSkipReason, listAdjustments, omitLongFields } from "./plan/lengthLimits";
import type { ExistingBook, ExistingPhrase, ImportPlan, PlannedBook } from "./plan/types";
import { createEntryReport, sortByEntryNumber } from "./entryReports";
import type { Highlight, HighlightParseResult } from "./types";

/** Decides which parsed highlights are new to the library, and in which book each belongs. */
export function planImport(
  { highlights, skippedEntries }: HighlightParseResult,
  existingBooks: readonly ExistingBook[],
  existingPhrases: readonly ExistingPhrase[],
): ImportPlan {
  const storable = highlights.filter((highlight) => findSkipReason(highlight) === null);
  const oversizedEntries = highlights.flatMap((highlight) => {
    const reason = findSkipReason(highlight);
    return reason ? createEntryReport(highlight, reason) : [];
  });

  const phraseIndex = new ExistingPhraseIndex(existingPhrases);
  const books = groupByBook(storable.map(omitLongFields), existingBooks, phraseIndex)
    .map((plannedBook) => removeDuplicates(plannedBook, phraseIndex))
    .filter((plannedBook) => plannedBook.highlights.length > 0);
  const planned = books.flatMap((plannedBook) => plannedBook.highlights);
  const plannedEntryNumbers = new Set(planned.map(({ entryNumber }) => entryNumber));

  return {
    books,
    phraseCount: planned.length,
    duplicateCount: storable.length - planned.length,
    undatedCount: planned.filter(({ createdAt }) => createdAt === null).length,
    adjustedEntries: storable
      .filter(({ entryNumber }) => plannedEntryNumbers.has(entryNumber))
      .flatMap((highlight) =>
        listAdjustments(highlight).map((reason) => createEntryReport(highlight, reason)),
      ),
    skippedEntries: sortByEntryNumber([...skippedEntries, ...oversizedEntries]),
  };
}

function removeDuplicates(
  { book, highlights }: PlannedBook,
  phraseIndex: ExistingPhraseIndex,
): PlannedBook {
  const distinct = [...groupBy(highlights, getContentKey).values()].flatMap((repeats) =>
    repeats.slice(0, 1),
  );
  return {
    book,
    highlights: distinct.filter((highlight) => !phraseIndex.removeDuplicate(highlight, book)),
  };
}

function getContentKey({ text, pageLabel, note, tagNames }: Highlight): string {
  return JSON.stringify([text, pageLabel, note, tagNames]);
}
