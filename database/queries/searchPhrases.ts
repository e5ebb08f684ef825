import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";

import { phrases, sources } from "@/database/schema";
import type { Phrase, QueryHandle } from "@/database/types";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import { containsText } from "./containsText";
import { chooseStrategy, matchesFilter, type PhraseFilter } from "./phraseConditions";
import { listPhraseItems, type PhraseItem } from "./phraseItems";
import { isOneOf } from "./sqlHelpers";

export type { PhraseFilter };

export const PAGE_SIZE = 30;

/** A common word or tag fills a page from this many phrases, so that the rest are not read. */
const LOOKAHEAD_COUNT = 300;

const NEWEST_FIRST = sql`${desc(phrases.createdAt)}, ${desc(phrases.id)}`;

export type PhraseCursor = Pick<Phrase, "createdAt" | "id">;

export interface PhraseSearchResult extends PhraseItem {
  /** The source's text when only that matched the query, otherwise null. */
  matchedSourceText: string | null;
}

export interface PhraseSearchPage {
  results: PhraseSearchResult[];
  nextCursor: PhraseCursor | null;
}

function isAfterCursor(cursor: PhraseCursor | null): SQL {
  if (!cursor) return sql`true`;
  return sql`(${phrases.createdAt}, ${phrases.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

/** Matches nothing when no more than `LOOKAHEAD_COUNT` phrases follow `cursor`. */
function isWithinLookahead(cursor: PhraseCursor | null): SQL {
  return sql`(${phrases.createdAt}, ${phrases.id}) > (
    select ${phrases.createdAt}, ${phrases.id} from ${phrases} where ${isAfterCursor(cursor)}
    order by ${NEWEST_FIRST} limit 1 offset ${LOOKAHEAD_COUNT}
  )`;
}

async function listPageKeys(
  handle: QueryHandle,
  filter: PhraseFilter,
  cursor: PhraseCursor | null,
): Promise<PhraseCursor[]> {
  function listKeysWhere(...conditions: (SQL | undefined)[]): Promise<PhraseCursor[]> {
    return handle
      .select({ createdAt: phrases.createdAt, id: phrases.id })
      .from(phrases)
      .where(and(isAfterCursor(cursor), ...conditions))
      .orderBy(NEWEST_FIRST)
      .limit(PAGE_SIZE);
  }

  const keys = await listKeysWhere(isWithinLookahead(cursor), matchesFilter(filter, "correlated"));
  if (keys.length === PAGE_SIZE) return keys;
  return listKeysWhere(matchesFilter(filter, await chooseStrategy(handle, filter)));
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
  const keys = await listPageKeys(handle, filter, cursor);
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
    .where(matchesFilter(filter, "materialized"));
  return rows.map((row) => row.id);
}
