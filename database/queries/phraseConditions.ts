import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { phrases, phraseTags, sources, sourceSearchTexts } from "@/database/schema";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import { containsText } from "./containsText";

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

function isInScope(
  { tagIds = [], bookId }: PhraseFilter,
  strategy: SubqueryStrategy,
): SQL | undefined {
  return and(
    ...tagIds.map((tagId) => hasTag(tagId, strategy)),
    bookId ? isInBook(bookId, strategy) : undefined,
  );
}

/** `strategy` applies to the first condition. Few phrases pass it, so the second is correlated. */
export function matchesFilter(filter: PhraseFilter, strategy: SubqueryStrategy): SQL | undefined {
  const searchText = normalizeSearchText(filter.query ?? "");
  if (!searchText) return isInScope(filter, strategy);

  const hasOwnText = containsText(phrases.searchText, searchText);
  if (!filter.includesSourceText) return and(hasOwnText, isInScope(filter, "correlated"));

  const scope = isInScope(filter, strategy);
  return and(scope, or(hasOwnText, hasSourceText(searchText, scope ? "correlated" : strategy)));
}
