import { LANGUAGES, type Language, type LanguagePreference } from "./types";

/** For "system", returns the first supported language in `systemLanguageTags`, or English. */
export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageTags: readonly string[],
): Language {
  if (preference !== "system") return preference;
  for (const languageTag of systemLanguageTags) {
    const language = LANGUAGES.find((candidate) => candidate === languageTag.split("-")[0]);
    if (language) return language;
  }
  return "en";
}
