import { deletePhrases, getPhrase, insertPhrases, updatePhrases } from "@/database/queries/phrases";
import { linkTags, listSharedTagIds, unlinkTags } from "@/database/queries/phraseTags";
import { getSource } from "@/database/queries/sources";
import type { Phrase, QueryHandle } from "@/database/types";
import { hasChanges } from "@/domain/hasChanges";
import { sanitizeOptionalText, sanitizeText } from "@/domain/text/sanitizeText";
import { trimRange } from "@/domain/text/trimRange";
import type { TextRange } from "@/domain/text/types";
import type { Library } from "@/features/library/types";

interface SourceSelection {
  sourceId: string;
  range: TextRange;
}

type SelectionFields = Pick<Phrase, "start" | "end" | "text" | "anchorText" | "rangeValid">;

/** Slices from the stored text, never from what a text input reports. */
async function readSelection(
  handle: QueryHandle,
  { sourceId, range }: SourceSelection,
): Promise<SelectionFields> {
  const source = await getSource(handle, sourceId);
  const trimmedRange = source && trimRange(source.text, range);
  if (!trimmedRange) {
    throw new Error(`sourceId=${sourceId} has no text in start=${range.start}, end=${range.end}`);
  }
  const text = source.text.slice(trimmedRange.start, trimmedRange.end);
  return { ...trimmedRange, text, anchorText: text, rangeValid: true };
}

async function editPhrase(
  handle: QueryHandle,
  phraseId: string,
  changes: Partial<Phrase>,
): Promise<void> {
  if (!hasChanges(await getPhrase(handle, phraseId), changes)) return;
  await updatePhrases(handle, [phraseId], { ...changes, updatedAt: Date.now() });
}

/** Returns the new phrase's id. */
export function createPhrase(
  { database, generateId }: Library,
  { sourceId, range, tagIds }: SourceSelection & { tagIds: readonly string[] },
): Promise<string> {
  const id = generateId();
  const now = Date.now();
  return database.runTransaction(async (handle) => {
    const fields = await readSelection(handle, { sourceId, range });
    await insertPhrases(handle, [{ id, sourceId, ...fields, createdAt: now, updatedAt: now }]);
    await linkTags(handle, [id], tagIds);
    return id;
  });
}

/** Gives a phrase a new range and text. Its tags and note stay. */
export function reselectPhrase(
  { database }: Library,
  { phraseId, ...selection }: SourceSelection & { phraseId: string },
): Promise<void> {
  return database.runTransaction(async (handle) => {
    await editPhrase(handle, phraseId, await readSelection(handle, selection));
  });
}

export function savePhraseText(
  { database }: Library,
  { phraseId, text }: { phraseId: string; text: string },
): Promise<void> {
  const changes = { text: sanitizeText(text).trim() };
  return database.runTransaction((handle) => editPhrase(handle, phraseId, changes));
}

export function savePhraseNote(
  { database }: Library,
  { phraseId, note }: { phraseId: string; note: string },
): Promise<void> {
  const changes = { note: sanitizeOptionalText(note) };
  return database.runTransaction((handle) => editPhrase(handle, phraseId, changes));
}

/** Makes `tagIds` the tags that all the phrases share. A tag that only some have is kept. */
export function savePhraseTags(
  { database }: Library,
  { phraseIds, tagIds }: { phraseIds: readonly string[]; tagIds: readonly string[] },
): Promise<void> {
  return database.runTransaction(async (handle) => {
    const sharedTagIds = await listSharedTagIds(handle, phraseIds);
    const removedTagIds = sharedTagIds.filter((tagId) => !tagIds.includes(tagId));
    const unlinkedIds = await unlinkTags(handle, phraseIds, removedTagIds);
    const linkedIds = await linkTags(handle, phraseIds, tagIds);
    // An unchanged phrase must not win a later merge against a real edit.
    await updatePhrases(handle, [...unlinkedIds, ...linkedIds], { updatedAt: Date.now() });
  });
}

export function removePhrases({ database }: Library, phraseIds: readonly string[]): Promise<void> {
  return database.runTransaction((handle) => deletePhrases(handle, phraseIds));
}
