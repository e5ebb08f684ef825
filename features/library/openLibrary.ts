import { applyMigrations } from "@/database/applyMigrations";
import { configureConnection } from "@/database/configureConnection";
import { createDatabase } from "@/database/createDatabase";
import { listReferencedFileNames } from "@/database/queries/imageReferences";
import { getSettings, insertSettingsIfAbsent, updateSettings } from "@/database/queries/settings";
import { appendMissingDefaultTags } from "@/database/queries/tags";
import type { DefaultTagNames } from "@/domain/tag/defaultTags";

import { applyImageReplacements } from "./applyImageReplacements";
import type { Library, LibraryServices } from "./types";

function seedDefaults(library: Library, defaultTagNames: DefaultTagNames): Promise<void> {
  return library.database.runTransaction(async (handle) => {
    await insertSettingsIfAbsent(handle);
    if ((await getSettings(handle)).defaultTagsSeeded) return;
    await appendMissingDefaultTags(handle, defaultTagNames, library.generateId);
    await updateSettings(handle, { defaultTagsSeeded: true });
  });
}

/** Finishes committed replacements first, because no row refers to their staged files. */
async function repairImageDirectory({ database, imageStore }: Library): Promise<void> {
  await database.runTransaction((handle) => applyImageReplacements(handle, imageStore));
  const referencedFileNames = new Set(await database.runQuery(listReferencedFileNames));
  for (const fileName of await imageStore.listFileNames()) {
    if (!referencedFileNames.has(fileName)) await imageStore.deleteFile(fileName);
  }
}

/** Opens, migrates and seeds the database. On failure it closes it and never recreates it. */
export async function openLibrary(
  { openConnection, generateId, imageProcessor, imageStore, textRecognizer }: LibraryServices,
  defaultTagNames: DefaultTagNames,
): Promise<Library> {
  const connection = await openConnection();
  try {
    const { previousVersion } = await applyMigrations(connection);
    await configureConnection(connection);
    const database = createDatabase(connection);
    const library = { database, generateId, imageProcessor, imageStore, textRecognizer };
    await seedDefaults(library, defaultTagNames);

    // A database that was just created refers to nothing, so it is no evidence of orphans.
    // A failed repair must not lock the user out; it runs again at the next start.
    if (previousVersion > 0) await repairImageDirectory(library).catch(() => undefined);
    return library;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}
