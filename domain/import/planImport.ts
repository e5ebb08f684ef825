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
  { highlights, skippedEntries, earlierVersions = [] }: HighlightParseResult,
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

  const keptEntryNumbers = findKeptVersions(earlierVersions, library, phraseIndex);
  const skippedFileEntries = skippedEntries.map((entry) =>
    keptEntryNumbers.has(entry.entryNumber)
      ? createEntryReport(entry, "earlierVersionKept")
      : entry,
  );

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
    skippedEntries: sortByEntryNumber([...skippedFileEntries, ...oversizedEntries]),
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

/**
 * The entry numbers of the `earlierVersions` that were imported before they were resized. They stay,
 * because an import changes no phrase. `phraseIndex` must no longer hold the last versions.
 */
function findKeptVersions(
  earlierVersions: readonly Highlight[],
  library: LibraryContents,
  phraseIndex: ExistingPhraseIndex,
): Set<number> {
  const entryNumbers = new Set<number>();
  for (const { book, highlights } of groupByBook(earlierVersions, library.books, phraseIndex)) {
    for (const version of highlights) {
      if (phraseIndex.removeDuplicate(version, book)) entryNumbers.add(version.entryNumber);
    }
  }
  return entryNumbers;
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
