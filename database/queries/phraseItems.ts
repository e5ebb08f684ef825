import { eq, type SQL } from "drizzle-orm";

import { books, phrases, phraseTags, sources, tags } from "@/database/schema";
import type { Phrase, QueryHandle, Tag } from "@/database/types";

import { bookSummaryColumns, type BookSummary } from "./books";
import { isOneOf } from "./sqlHelpers";

/** A phrase with everything that a row or a citation shows. */
export interface PhraseItem extends Pick<
  Phrase,
  | "id"
  | "sourceId"
  | "text"
  | "start"
  | "end"
  | "rangeValid"
  | "note"
  | "createdAt"
  | "lastReviewedAt"
> {
  pageLabel: string | null;
  book: BookSummary | null;
  tags: Pick<Tag, "id" | "name" | "color">[];
}

async function listPhraseItemsWhere(handle: QueryHandle, condition: SQL): Promise<PhraseItem[]> {
  const rows = await handle
    .select({
      id: phrases.id,
      sourceId: phrases.sourceId,
      text: phrases.text,
      start: phrases.start,
      end: phrases.end,
      rangeValid: phrases.rangeValid,
      note: phrases.note,
      createdAt: phrases.createdAt,
      lastReviewedAt: phrases.lastReviewedAt,
      pageLabel: sources.pageLabel,
      book: bookSummaryColumns,
    })
    .from(phrases)
    .innerJoin(sources, eq(sources.id, phrases.sourceId))
    .leftJoin(books, eq(books.id, sources.bookId))
    .where(condition)
    .orderBy(phrases.start, phrases.end);
  const links = await handle
    .select({ phraseId: phrases.id, tag: { id: tags.id, name: tags.name, color: tags.color } })
    .from(phrases)
    .innerJoin(phraseTags, eq(phraseTags.phraseId, phrases.id))
    .innerJoin(tags, eq(tags.id, phraseTags.tagId))
    .where(condition)
    .orderBy(tags.sortOrder);

  const itemsById = new Map<string, PhraseItem>(rows.map((row) => [row.id, { ...row, tags: [] }]));
  for (const link of links) itemsById.get(link.phraseId)?.tags.push(link.tag);
  return [...itemsById.values()];
}

/** Returns the items in the order of `phraseIds`, without those that no longer exist. */
export async function listPhraseItems(
  handle: QueryHandle,
  phraseIds: readonly string[],
): Promise<PhraseItem[]> {
  const items = await listPhraseItemsWhere(handle, isOneOf(phrases.id, phraseIds));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return phraseIds.flatMap((phraseId) => itemsById.get(phraseId) ?? []);
}

/** Returns the items in the order of the source's text. */
export function listPhraseItemsOfSource(
  handle: QueryHandle,
  sourceId: string,
): Promise<PhraseItem[]> {
  return listPhraseItemsWhere(handle, eq(phrases.sourceId, sourceId));
}
