import { insertBooks, type NewBook } from "@/database/queries/books";
import { insertPhrases } from "@/database/queries/phrases";
import { insertPhraseTags } from "@/database/queries/phraseTags";
import { insertSources } from "@/database/queries/sources";
import { appendTags, listTags } from "@/database/queries/tags";
import type { QueryHandle } from "@/database/types";
import type { ImportPlan, PlannedBook } from "@/domain/import/plan/types";
import { splitIntoBatches } from "@/domain/splitIntoBatches";
import { getNewTagColor } from "@/domain/tag/tagColors";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";

import { createHighlightRows, type LinkedHighlight, type RowContext } from "./createHighlightRows";

const HIGHLIGHTS_PER_BATCH = 250;

/** Carries out `plan` in one transaction, so a failure or Cancel leaves the library unchanged. */
export function importHighlights(
  { database, generateId }: Library,
  plan: ImportPlan,
  reportProgress: ReportProgress,
): Promise<void> {
  const idCount = plan.bookCount + plan.newTagNames.length + 2 * plan.phraseCount;
  const context: RowContext = {
    generateId: createAscendingIdGenerator(generateId, idCount),
    importedAt: Date.now(),
  };
  return database.runTransaction(async (handle) => {
    const highlights = await insertNewBooks(handle, plan.books, context);
    const tagIdsByName = await insertNewTags(handle, plan.newTagNames, context);

    const batches = splitIntoBatches(highlights, HIGHLIGHTS_PER_BATCH);
    for (const [index, batch] of batches.entries()) {
      const rows = batch.map((highlight) => createHighlightRows(highlight, tagIdsByName, context));
      const sources = rows.map((row) => row.source);
      const phrases = rows.map((row) => row.phrase);
      const phraseTags = rows.flatMap((row) => row.phraseTags);
      await insertSources(handle, sources);
      await insertPhrases(handle, phrases);
      await insertPhraseTags(handle, phraseTags);
      await reportProgress((index + 1) / batches.length);
    }
  });
}

/**
 * Ascending ids fill each index page once instead of at random, and keep highlights that share a
 * date in file order wherever the id breaks the tie.
 */
function createAscendingIdGenerator(generateId: () => string, idCount: number): () => string {
  const ids = Array.from({ length: idCount }, () => generateId()).sort();
  let nextIndex = 0;
  return () => ids[nextIndex++] ?? generateId();
}

/** Returns every planned highlight with the id of its book. */
async function insertNewBooks(
  handle: QueryHandle,
  plannedBooks: readonly PlannedBook[],
  { generateId, importedAt }: RowContext,
): Promise<LinkedHighlight[]> {
  const newBooks: NewBook[] = [];
  const linkedHighlights: LinkedHighlight[] = [];
  for (const { book, highlights } of plannedBooks) {
    let bookId = book?.id ?? null;
    if (book && bookId === null) {
      bookId = generateId();
      const { title, author } = book;
      newBooks.push({ id: bookId, title, author, createdAt: importedAt, updatedAt: importedAt });
    }
    for (const highlight of highlights) linkedHighlights.push({ ...highlight, bookId });
  }
  await insertBooks(handle, newBooks);
  return linkedHighlights;
}

/** Returns the id of every tag in the library, by normalised name. */
async function insertNewTags(
  handle: QueryHandle,
  names: readonly string[],
  { generateId }: RowContext,
): Promise<Map<string, string>> {
  const usedColors = (await listTags(handle)).map((tag) => tag.color);
  const newTags = names.map((name, index) => ({
    id: generateId(),
    name,
    color: getNewTagColor(usedColors, index),
  }));
  await appendTags(handle, newTags);
  return new Map((await listTags(handle)).map((tag) => [tag.normalizedName, tag.id]));
}
