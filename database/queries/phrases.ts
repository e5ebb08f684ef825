import { and, eq, notExists, sql } from "drizzle-orm";

import { phrases, sources } from "@/database/schema";
import type { Phrase, QueryHandle } from "@/database/types";
import { reanchorPhrase } from "@/domain/phrase/reanchorPhrase";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import { insertRows, isOneOf } from "./sqlHelpers";

export type NewPhrase = Omit<typeof phrases.$inferInsert, "searchText">;

export function insertPhrases(
  handle: QueryHandle,
  newPhrases: readonly NewPhrase[],
): Promise<void> {
  const rows = newPhrases.map((phrase) => ({
    ...phrase,
    searchText: normalizeSearchText(phrase.text),
  }));
  return insertRows(handle, phrases, rows);
}

export async function getPhrase(handle: QueryHandle, phraseId: string): Promise<Phrase | null> {
  const [phrase] = await handle.select().from(phrases).where(eq(phrases.id, phraseId));
  return phrase ?? null;
}

export async function countPhrases(handle: QueryHandle): Promise<number> {
  return handle.$count(phrases);
}

export async function updatePhrases(
  handle: QueryHandle,
  phraseIds: readonly string[],
  changes: Partial<Omit<Phrase, "searchText">>,
): Promise<void> {
  const searchText = changes.text === undefined ? undefined : normalizeSearchText(changes.text);
  await handle
    .update(phrases)
    .set({ ...changes, searchText })
    .where(isOneOf(phrases.id, phraseIds));
}

/** Moves each phrase of the source to its range in `sourceText`. `updatedAt` does not change. */
export async function reanchorPhrases(
  handle: QueryHandle,
  sourceId: string,
  sourceText: string,
): Promise<void> {
  const { id, start, end, rangeValid, anchorText, text } = phrases;
  const rows = await handle
    .select({ id, start, end, rangeValid, anchorText, text })
    .from(phrases)
    .where(eq(phrases.sourceId, sourceId));
  const anchors = rows.map((phrase) => ({ id: phrase.id, ...reanchorPhrase(sourceText, phrase) }));
  await handle
    .update(phrases)
    .set({
      start: sql`anchor.value ->> 'start'`,
      end: sql`anchor.value ->> 'end'`,
      anchorText: sql`anchor.value ->> 'anchorText'`,
      rangeValid: sql`anchor.value ->> 'rangeValid'`,
    })
    .from(sql`json_each(${JSON.stringify(anchors)}) as anchor`)
    .where(eq(phrases.id, sql`anchor.value ->> 'id'`));
}

/** An imported source is deleted with its last phrase, because no page list leads to it. */
export async function deletePhrases(
  handle: QueryHandle,
  phraseIds: readonly string[],
): Promise<void> {
  const deletedRows = await handle
    .delete(phrases)
    .where(isOneOf(phrases.id, phraseIds))
    .returning({ sourceId: phrases.sourceId });
  const sourceIds = deletedRows.map((row) => row.sourceId);
  const remainingPhrases = handle.select().from(phrases).where(eq(phrases.sourceId, sources.id));
  await handle
    .delete(sources)
    .where(
      and(
        isOneOf(sources.id, sourceIds),
        eq(sources.kind, "imported"),
        notExists(remainingPhrases),
      ),
    );
}
