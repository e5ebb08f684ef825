import { resolveLanguage } from "@/domain/settings/resolveLanguage";
import { STRINGS_BY_LANGUAGE } from "@/i18n/createI18n";
import type { Services } from "@/services/types";

import { openLibrary } from "./openLibrary";
import type { Library } from "./types";

const librariesByServices = new WeakMap<Services, Promise<Library>>();

/**
 * Android mounts the app again, in the same JavaScript runtime, when it recreates the activity.
 * expo-sqlite would give a second open the same native database, and then close that database when
 * the first connection is garbage collected. A failed open is not cached, so it can be retried.
 */
export function openLibraryOnce(services: Services): Promise<Library> {
  const cachedLibrary = librariesByServices.get(services);
  if (cachedLibrary) return cachedLibrary;

  const language = resolveLanguage("system", services.getSystemLanguageTags());
  const library = openLibrary(services, STRINGS_BY_LANGUAGE[language].tags.defaultNames);
  librariesByServices.set(services, library);
  library.catch(() => librariesByServices.delete(services));
  return library;
}
