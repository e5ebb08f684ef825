import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { phrases, phraseTags, sources, sourceSearchTexts } from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import { containsText } from "./containsText";

/** Looking up more phrases than this by id takes longer than scanning the search index. */
const MAX_MATERIALIZED_TAG_SIZE = 5_000;

export interface PhraseFilter {
  query?: string;
  includesSourceText?: boolean;
  /** A phrase must have all of them. */
  tagIds?: readonly string[];
  bookId?: string;
}

/**
 * Both strategies match the same phrases. A "correlated" subquery does one index lookup for each
 * phrase, which is faster for a few phrases. A "materialized" one first collects every matching id,
 * which is faster for the whole library.
 */
type SubqueryStrategy = "correlated" | "materialized";

/** Whether a row that satisfies `condition` has the phrase's `column` in its `relatedColumn`. */
function hasRelatedRow(
  column: SQLiteColumn,
  relatedColumn: SQLiteColumn,
  condition: SQL,
  strategy: SubqueryStrategy,
): SQL {
  const subquery = sql`select ${relatedColumn} from ${relatedColumn.table} where ${condition}`;
  return strategy === "correlated"
    ? sql`exists (${subquery} and ${eq(relatedColumn, column)})`
    : sql`${column} in (${subquery})`;
}

function hasSourceText(searchText: string, strategy: SubqueryStrategy): SQL {
  const condition = containsText(sourceSearchTexts.searchText, searchText);
  return hasRelatedRow(phrases.sourceId, sourceSearchTexts.sourceId, condition, strategy);
}

function hasTag(tagId: string, strategy: SubqueryStrategy): SQL {
  return hasRelatedRow(phrases.id, phraseTags.phraseId, eq(phraseTags.tagId, tagId), strategy);
}

function isInBook(bookId: string, strategy: SubqueryStrategy): SQL {
  return hasRelatedRow(phrases.sourceId, sources.id, eq(sources.bookId, bookId), strategy);
}

/** The faster strategy for a search that may have to consider every phrase. */
export async function chooseStrategy(
  handle: QueryHandle,
  { includesSourceText, tagIds = [], bookId }: PhraseFilter,
): Promise<SubqueryStrategy> {
  if (includesSourceText || bookId) return "materialized";
  for (const tagId of tagIds) {
    const tagSize = await handle.$count(phraseTags, eq(phraseTags.tagId, tagId));
    if (tagSize <= MAX_MATERIALIZED_TAG_SIZE) return "materialized";
  }
  return "correlated";
}

export function matchesFilter(filter: PhraseFilter, strategy: SubqueryStrategy): SQL | undefined {
  const { query = "", includesSourceText, tagIds = [], bookId } = filter;
  const isInScope = and(
    ...tagIds.map((tagId) => hasTag(tagId, strategy)),
    bookId ? isInBook(bookId, strategy) : undefined,
  );
  const searchText = normalizeSearchText(query);
  if (!searchText) return isInScope;

  // A tag or a book leaves few sources to read, and materializing would read them all.
  const sourceStrategy = isInScope ? "correlated" : strategy;
  return and(
    isInScope,
    or(
      containsText(phrases.searchText, searchText),
      includesSourceText ? hasSourceText(searchText, sourceStrategy) : undefined,
    ),
  );
}
