// i18next needs Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "@/domain/settings/types";

import { en } from "./en";
import { ja } from "./ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const STRINGS_BY_LANGUAGE = { en, ja };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: STRINGS_BY_LANGUAGE[language] } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
