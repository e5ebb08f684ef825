import { listBooks } from "@/database/queries/books";
import { countPhrases } from "@/database/queries/phrases";
import { countPageSources } from "@/database/queries/sources";
import type { QueryHandle } from "@/database/types";
import { resolveLanguage } from "@/domain/settings/resolveLanguage";
import { openLibrary } from "@/features/library/openLibrary";
import { STRINGS_BY_LANGUAGE } from "@/i18n/createI18n";
import { openLibraryConnection } from "@/services/device/sqlConnection";
import type { Services } from "@/services/types";

import { EXTREMES_LIBRARY } from "./extremesLibrary";
import { insertSampleLibrary } from "./insertSampleLibrary";
import { SAMPLE_LIBRARY } from "./sampleLibrary";

const LIBRARIES = { sample: SAMPLE_LIBRARY, extremes: EXTREMES_LIBRARY };

async function isLibraryEmpty(handle: QueryHandle): Promise<boolean> {
  const bookCount = (await listBooks(handle)).length;
  return bookCount + (await countPageSources(handle, null)) + (await countPhrases(handle)) === 0;
}

/** Does nothing unless the library is empty. Call it before the app opens the database. */
export async function loadSampleLibrary(
  services: Services,
  name: keyof typeof LIBRARIES,
): Promise<void> {
  // Not services.openConnection: the faults that ?database simulates are for the app.
  const connection = await openLibraryConnection();
  const language = resolveLanguage("system", services.getSystemLanguageTags());
  const { database } = await openLibrary(
    { ...services, openConnection: async () => connection },
    STRINGS_BY_LANGUAGE[language].tags.defaultNames,
  );
  await database.runTransaction(async (handle) => {
    if (!(await isLibraryEmpty(handle))) return;
    await insertSampleLibrary({ ...services, handle }, LIBRARIES[name]);
  });
  await connection.close();
}
