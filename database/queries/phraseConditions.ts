import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { phrases, phraseTags, sources, sourceSearchTexts } from "@/database/schema";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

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

/** GLOB skips LIKE's case folding, which the normalised text does not need. */
export function containsText(column: SQLiteColumn, searchText: string): SQL {
  const pattern = `*${searchText.replace(/[*?[]/g, "[$&]")}*`;
  return sql`${column} glob ${pattern}`;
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

export function matchesFilter(filter: PhraseFilter, strategy: SubqueryStrategy): SQL | undefined {
  const { query = "", includesSourceText, tagIds = [], bookId } = filter;
  const scopeConditions = tagIds.map((tagId) => hasTag(tagId, strategy));
  if (bookId) scopeConditions.push(isInBook(bookId, strategy));
  const searchText = normalizeSearchText(query);
  if (!searchText) return and(...scopeConditions);

  // A tag or a book leaves few sources to read, and materializing would read them all.
  const sourceStrategy = scopeConditions.length > 0 ? "correlated" : strategy;
  return and(
    ...scopeConditions,
    or(
      containsText(phrases.searchText, searchText),
      includesSourceText ? hasSourceText(searchText, sourceStrategy) : undefined,
    ),
  );
}
