import { eq, getTableColumns } from "drizzle-orm";

import { phraseTags, tags } from "@/database/schema";
import type { QueryHandle, Tag } from "@/database/types";
import { DEFAULT_TAGS, type DefaultTagNames } from "@/domain/tag/defaultTags";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

import { insertRows } from "./sqlHelpers";

export interface TagWithCount extends Tag {
  phraseCount: number;
}

type NewTag = Pick<Tag, "id" | "name" | "color"> & Partial<Pick<Tag, "defaultKey">>;

export function listTags(handle: QueryHandle): Promise<Tag[]> {
  return handle.select().from(tags).orderBy(tags.sortOrder);
}

export function listTagsWithCounts(handle: QueryHandle): Promise<TagWithCount[]> {
  const phraseCount = handle.$count(phraseTags, eq(phraseTags.tagId, tags.id));
  return handle
    .select({ ...getTableColumns(tags), phraseCount })
    .from(tags)
    .orderBy(tags.sortOrder);
}

/** Inserts `newTags` after the existing tags. */
export async function appendTags(handle: QueryHandle, newTags: readonly NewTag[]): Promise<void> {
  const lastSortOrder = (await listTags(handle)).at(-1)?.sortOrder ?? -1;
  const rows = newTags.map(({ id, name, color, defaultKey = null }, index) => ({
    id,
    name,
    normalizedName: normalizeTagName(name),
    color,
    defaultKey,
    isDefault: defaultKey !== null,
    sortOrder: lastSortOrder + 1 + index,
  }));
  await insertRows(handle, tags, rows);
}

/** Adds each default tag whose key and name are both absent, and returns how many it added. */
export async function appendMissingDefaultTags(
  handle: QueryHandle,
  names: DefaultTagNames,
  generateId: () => string,
): Promise<number> {
  const existingTags = await listTags(handle);
  const existingKeys = new Set(existingTags.map((tag) => tag.defaultKey));
  const existingNames = new Set(existingTags.map((tag) => tag.normalizedName));
  const missingTags = DEFAULT_TAGS.map((tag) => ({ ...tag, name: names[tag.defaultKey] }))
    .filter((tag) => !existingKeys.has(tag.defaultKey))
    .filter((tag) => !existingNames.has(normalizeTagName(tag.name)))
    .map((tag) => ({ ...tag, id: generateId() }));
  await appendTags(handle, missingTags);
  return missingTags.length;
}

export async function updateTag(
  handle: QueryHandle,
  { id, name, color }: Pick<Tag, "id" | "name" | "color">,
): Promise<void> {
  await handle
    .update(tags)
    .set({ name, normalizedName: normalizeTagName(name), color })
    .where(eq(tags.id, id));
}

export async function updateTagOrder(
  handle: QueryHandle,
  orderedTagIds: readonly string[],
): Promise<void> {
  for (const [sortOrder, tagId] of orderedTagIds.entries()) {
    await handle.update(tags).set({ sortOrder }).where(eq(tags.id, tagId));
  }
}

export async function deleteTag(handle: QueryHandle, tagId: string): Promise<void> {
  await handle.delete(tags).where(eq(tags.id, tagId));
}
