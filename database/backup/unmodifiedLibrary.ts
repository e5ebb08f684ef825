import { getSettings, updateSettings } from "@/database/queries/settings";
import { insertRows } from "@/database/queries/sqlHelpers";
import { listTags } from "@/database/queries/tags";
import { books, drafts, sources, tags } from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import { areTagsUnmodified } from "@/domain/backup/areTagsUnmodified";
import type { DefaultTagNames } from "@/domain/tag/defaultTags";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

import type { HandlePair } from "./transfer";

/** Whether the library holds nothing that the user made, so that replacing it loses nothing. */
export async function isLibraryUnmodified(
  local: QueryHandle,
  tagNamesInEachLanguage: readonly DefaultTagNames[],
): Promise<boolean> {
  for (const table of [books, sources, drafts]) {
    if ((await local.$count(table)) > 0) return false;
  }
  return areTagsUnmodified(await listTags(local), tagNamesInEachLanguage);
}

export async function replaceTags({ local, backup }: HandlePair): Promise<void> {
  const backupTags = await listTags(backup);
  const rows = backupTags.map((tag) => ({ ...tag, normalizedName: normalizeTagName(tag.name) }));
  await local.delete(tags);
  await insertRows(local, tags, rows);
}

/** An appearance or language that the user has already chosen on this phone stays. */
export async function replaceSettings({ local, backup }: HandlePair): Promise<void> {
  const { appearance, language } = await getSettings(local);
  await updateSettings(local, {
    ...(await getSettings(backup)),
    ...(appearance !== "system" && { appearance }),
    ...(language !== "system" && { language }),
  });
}
