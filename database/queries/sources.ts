import { and, eq, isNull, ne, sql, type SQL } from "drizzle-orm";

import { sources, sourceSearchTexts } from "@/database/schema";
import type { QueryHandle, Source } from "@/database/types";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import { comparePageLabels } from "@/domain/source/comparePageLabels";

import { reanchorPhrases } from "./phrases";
import { insertRows } from "./sqlHelpers";

export type NewSource = typeof sources.$inferInsert;

export interface SourceSummary extends Pick<
  Source,
  "id" | "imagePaths" | "pageLabel" | "comment" | "createdAt"
> {
  textPrefix: string;
}

const TEXT_PREFIX_LENGTH = 120;

/** An imported source holds one highlight, not a page, so page lists and counts omit it. */
export const isPageSource = ne(sources.kind, "imported");

function isPageOfBook(bookId: string | null): SQL | undefined {
  const isInBook = bookId === null ? isNull(sources.bookId) : eq(sources.bookId, bookId);
  return and(isInBook, isPageSource);
}

export async function insertSources(
  handle: QueryHandle,
  newSources: readonly NewSource[],
): Promise<void> {
  const searchRows = newSources.map((source) => ({
    sourceId: source.id,
    searchText: normalizeSearchText(source.text),
  }));
  await insertRows(handle, sources, newSources);
  await insertRows(handle, sourceSearchTexts, searchRows);
}

export async function getSource(handle: QueryHandle, sourceId: string): Promise<Source | null> {
  const [source] = await handle.select().from(sources).where(eq(sources.id, sourceId));
  return source ?? null;
}

/** The pages of a book in reading order, or for a null `bookId` those without one, newest first. */
export async function listPageSources(
  handle: QueryHandle,
  bookId: string | null,
): Promise<SourceSummary[]> {
  const pages = await handle
    .select({
      id: sources.id,
      imagePaths: sources.imagePaths,
      pageLabel: sources.pageLabel,
      comment: sources.comment,
      createdAt: sources.createdAt,
      textPrefix: sql<string>`substr(${sources.text}, 1, ${TEXT_PREFIX_LENGTH})`,
    })
    .from(sources)
    .where(isPageOfBook(bookId))
    .orderBy(sources.createdAt);
  if (bookId === null) return pages.reverse();
  return pages.sort((first, second) => comparePageLabels(first.pageLabel, second.pageLabel));
}

export async function countPageSources(
  handle: QueryHandle,
  bookId: string | null,
): Promise<number> {
  return handle.$count(sources, isPageOfBook(bookId));
}

/** When `changes` has `text`, this also updates the search text and re-anchors the phrases. */
export async function updateSource(
  handle: QueryHandle,
  sourceId: string,
  changes: Partial<Source>,
): Promise<void> {
  await handle.update(sources).set(changes).where(eq(sources.id, sourceId));
  if (changes.text === undefined) return;
  await handle
    .update(sourceSearchTexts)
    .set({ searchText: normalizeSearchText(changes.text) })
    .where(eq(sourceSearchTexts.sourceId, sourceId));
  await reanchorPhrases(handle, sourceId, changes.text);
}

async function deleteSourcesWhere(handle: QueryHandle, condition: SQL): Promise<string[]> {
  const deletedRows = await handle
    .delete(sources)
    .where(condition)
    .returning({ imagePaths: sources.imagePaths });
  return deletedRows.flatMap((row) => row.imagePaths);
}

/** Deletes the source and its phrases, and returns its image file names. */
export function deleteSource(handle: QueryHandle, sourceId: string): Promise<string[]> {
  return deleteSourcesWhere(handle, eq(sources.id, sourceId));
}

/** Deletes the book's sources and their phrases, and returns their image file names. */
export function deleteSourcesOfBook(handle: QueryHandle, bookId: string): Promise<string[]> {
  return deleteSourcesWhere(handle, eq(sources.bookId, bookId));
}
