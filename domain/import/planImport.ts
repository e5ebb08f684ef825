import { groupBy } from "@/domain/groupBy";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

import { ExistingPhraseIndex } from "./plan/ExistingPhraseIndex";
import { groupByBook } from "./plan/groupByBook";
import { findSkipReason, listAdjustments, omitLongFields } from "./plan/lengthLimits";
import type { ImportPlan, LibraryContents, PlannedBook } from "./plan/types";
import { createEntryReport, sortByEntryNumber } from "./entryReports";
import type { Highlight, HighlightParseResult } from "./types";

/** Decides which parsed highlights are new to the library, and in which book each belongs. */
export function planImport(
  { highlights, skippedEntries }: HighlightParseResult,
  library: LibraryContents,
): ImportPlan {
  const storable = highlights.filter((highlight) => findSkipReason(highlight) === null);
  const oversizedEntries = highlights.flatMap((highlight) => {
    const reason = findSkipReason(highlight);
    return reason ? createEntryReport(highlight, reason) : [];
  });

  const phraseIndex = new ExistingPhraseIndex(library.phrases);
  const books = groupByBook(storable.map(omitLongFields), library.books, phraseIndex)
    .map((plannedBook) => removeDuplicates(plannedBook, phraseIndex))
    .filter((plannedBook) => plannedBook.highlights.length > 0);
  const planned = books.flatMap((plannedBook) => plannedBook.highlights);
  const plannedEntryNumbers = new Set(planned.map(({ entryNumber }) => entryNumber));

  return {
    books,
    newTagNames: listNewTagNames(planned, library.tagNames),
    bookCount: books.filter(({ book }) => book !== null).length,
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
  const distinct = keepFirstByKey(highlights, ({ text, pageLabel, note, tagNames }) =>
    JSON.stringify([text, pageLabel, note, tagNames]),
  );
  return {
    book,
    highlights: distinct.filter((highlight) => !phraseIndex.removeDuplicate(highlight, book)),
  };
}

function listNewTagNames(
  highlights: readonly Highlight[],
  existingNames: readonly string[],
): string[] {
  const existingKeys = new Set(existingNames.map(normalizeTagName));
  const names = new Set(highlights.flatMap(({ tagNames }) => tagNames));
  return keepFirstByKey(names, normalizeTagName).filter(
    (name) => !existingKeys.has(normalizeTagName(name)),
  );
}

function keepFirstByKey<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}
