import {
  appendMissingDefaultTags,
  appendTags,
  deleteTag,
  updateTag,
  updateTagOrder,
} from "@/database/queries/tags";
import type { Tag } from "@/database/types";
import type { DefaultTagNames } from "@/domain/tag/defaultTags";
import { sanitizeText } from "@/domain/text/sanitizeText";
import type { Library } from "@/features/library/types";

export type TagFields = Pick<Tag, "name" | "color">;

/** Creates a tag, or updates the one with `id`. Returns the tag's id. */
export async function saveTag(
  { database, generateId }: Library,
  { id, name, color }: TagFields & { id?: string },
): Promise<string> {
  const tag = { id: id ?? generateId(), name: sanitizeText(name).trim(), color };
  await database.runTransaction((handle) =>
    id ? updateTag(handle, tag) : appendTags(handle, [tag]),
  );
  return tag.id;
}

export function reorderTags({ database }: Library, tagIds: readonly string[]): Promise<void> {
  return database.runTransaction((handle) => updateTagOrder(handle, tagIds));
}

export function removeTag({ database }: Library, tagId: string): Promise<void> {
  return database.runTransaction((handle) => deleteTag(handle, tagId));
}

/** Returns how many tags it added. */
export function restoreDefaultTags(
  { database, generateId }: Library,
  names: DefaultTagNames,
): Promise<number> {
  return database.runTransaction((handle) => appendMissingDefaultTags(handle, names, generateId));
}
