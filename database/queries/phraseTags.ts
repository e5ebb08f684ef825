import { and, count, eq } from "drizzle-orm";

import { phrases, phraseTags, sources, tags } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

import { insertRows, isOneOf } from "./sqlHelpers";

export function insertPhraseTags(
  handle: QueryHandle,
  links: readonly (typeof phraseTags.$inferInsert)[],
): Promise<void> {
  return insertRows(handle, phraseTags, links);
}

/** Gives every phrase in `phraseIds` every tag in `tagIds`. Returns the changed phrases' ids. */
export async function linkTags(
  handle: QueryHandle,
  phraseIds: readonly string[],
  tagIds: readonly string[],
): Promise<string[]> {
  const links = handle
    .select({ phraseId: phrases.id, tagId: tags.id })
    .from(phrases)
    .crossJoin(tags)
    .where(and(isOneOf(phrases.id, phraseIds), isOneOf(tags.id, tagIds)));
  const rows = await handle.insert(phraseTags).select(links).onConflictDoNothing().returning();
  return rows.map((row) => row.phraseId);
}

/** Returns the changed phrases' ids. */
export async function unlinkTags(
  handle: QueryHandle,
  phraseIds: readonly string[],
  tagIds: readonly string[],
): Promise<string[]> {
  const rows = await handle
    .delete(phraseTags)
    .where(and(isOneOf(phraseTags.phraseId, phraseIds), isOneOf(phraseTags.tagId, tagIds)))
    .returning();
  return rows.map((row) => row.phraseId);
}

/** The tags that every phrase in `phraseIds` has. */
export async function listSharedTagIds(
  handle: QueryHandle,
  phraseIds: readonly string[],
): Promise<string[]> {
  const rows = await handle
    .select({ tagId: phraseTags.tagId })
    .from(phraseTags)
    .where(isOneOf(phraseTags.phraseId, phraseIds))
    .groupBy(phraseTags.tagId)
    .having(eq(count(), phraseIds.length));
  return rows.map((row) => row.tagId);
}

export async function listTagIdsOfBook(handle: QueryHandle, bookId: string): Promise<string[]> {
  const rows = await handle
    .selectDistinct({ tagId: phraseTags.tagId })
    .from(sources)
    .innerJoin(phrases, eq(phrases.sourceId, sources.id))
    .innerJoin(phraseTags, eq(phraseTags.phraseId, phrases.id))
    .where(eq(sources.bookId, bookId));
  return rows.map((row) => row.tagId);
}
