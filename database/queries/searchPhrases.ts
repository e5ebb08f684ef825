import { and, desc, eq, inArray, not, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { phrases, phraseTags, sources, sourceSearchTexts } from "@/database/schema";
import type { Phrase, QueryHandle } from "@/database/types";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import { listPhraseItems, type PhraseItem } from "./phraseItems";
import { isOneOf } from "./sqlHelpers";

export const PAGE_SIZE = 30;

export interface PhraseFilter {
  query?: string;
  includesSourceText?: boolean;
  /** A phrase must have all of them. */
  tagIds?: readonly string[];
  bookId?: string;
}

export type PhraseCursor = Pick<Phrase, "createdAt" | "id">;

export interface PhraseSearchResult extends PhraseItem {
  /** The source's text when only that matched the query, otherwise null. */
  matchedSourceText: string | null;
}

export interface PhraseSearchPage {
  results: PhraseSearchResult[];
  nextCursor: PhraseCursor | null;
}

/** GLOB skips LIKE's case folding, which the normalised text does not need. */
function containsText(column: SQLiteColumn, searchText: string): SQL {
  const pattern = `*${searchText.replace(/[*?[]/g, "[$&]")}*`;
  return sql`${column} glob ${pattern}`;
}

function hasSourceText(handle: QueryHandle, searchText: string): SQL {
  const sourceIds = handle
    .select({ id: sourceSearchTexts.sourceId })
    .from(sourceSearchTexts)
    .where(containsText(sourceSearchTexts.searchText, searchText));
  return inArray(phrases.sourceId, sourceIds);
}

function hasAllTags(tagIds: readonly string[]): SQL {
  const phraseIdsByTag = tagIds.map(
    (tagId) =>
      sql`select ${phraseTags.phraseId} from ${phraseTags} where ${eq(phraseTags.tagId, tagId)}`,
  );
  return sql`${phrases.id} in (${sql.join(phraseIdsByTag, sql` intersect `)})`;
}

function isInBook(handle: QueryHandle, bookId: string): SQL {
  const sourceIds = handle
    .select({ id: sources.id })
    .from(sources)
    .where(eq(sources.bookId, bookId));
  return inArray(phrases.sourceId, sourceIds);
}

function isAfterCursor(cursor: PhraseCursor): SQL {
  return sql`(${phrases.createdAt}, ${phrases.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

function matchesFilter(handle: QueryHandle, filter: PhraseFilter): SQL | undefined {
  const { query = "", includesSourceText, tagIds = [], bookId } = filter;
  const searchText = normalizeSearchText(query);
  return and(
    bookId ? isInBook(handle, bookId) : undefined,
    tagIds.length > 0 ? hasAllTags(tagIds) : undefined,
    or(
      searchText ? containsText(phrases.searchText, searchText) : undefined,
      searchText && includesSourceText ? hasSourceText(handle, searchText) : undefined,
    ),
  );
}

/** Source texts by phrase id, for those of `phraseIds` that matched only through their source. */
async function getMatchedSourceTexts(
  handle: QueryHandle,
  phraseIds: readonly string[],
  { query, includesSourceText }: PhraseFilter,
): Promise<Map<string, string>> {
  if (!query || !includesSourceText) return new Map();
  const hasOwnMatch = containsText(phrases.searchText, normalizeSearchText(query));
  const rows = await handle
    .select({ phraseId: phrases.id, sourceText: sources.text })
    .from(phrases)
    .innerJoin(sources, eq(sources.id, phrases.sourceId))
    .where(and(isOneOf(phrases.id, phraseIds), not(hasOwnMatch)));
  return new Map(rows.map((row) => [row.phraseId, row.sourceText]));
}

/** One page of the phrases that match `filter`, newest first, starting after `cursor`. */
export async function searchPhrases(
  handle: QueryHandle,
  filter: PhraseFilter,
  cursor: PhraseCursor | null = null,
): Promise<PhraseSearchPage> {
  const keys = await handle
    .select({ createdAt: phrases.createdAt, id: phrases.id })
    .from(phrases)
    .where(and(cursor ? isAfterCursor(cursor) : undefined, matchesFilter(handle, filter)))
    .orderBy(desc(phrases.createdAt), desc(phrases.id))
    .limit(PAGE_SIZE);

  const phraseIds = keys.map((key) => key.id);
  const items = await listPhraseItems(handle, phraseIds);
  const sourceTexts = await getMatchedSourceTexts(handle, phraseIds, filter);
  return {
    results: items.map((item) => ({
      ...item,
      matchedSourceText: sourceTexts.get(item.id) ?? null,
    })),
    nextCursor: keys[PAGE_SIZE - 1] ?? null,
  };
}

/** Every phrase that matches `filter`, in no particular order. */
export async function listMatchingPhraseIds(
  handle: QueryHandle,
  filter: PhraseFilter,
): Promise<string[]> {
  const rows = await handle
    .select({ id: phrases.id })
    .from(phrases)
    .where(matchesFilter(handle, filter));
  return rows.map((row) => row.id);
}
