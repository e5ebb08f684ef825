import { useTranslation } from "react-i18next";

import { resolveLanguage } from "@/domain/settings/resolveLanguage";
import type { Language } from "@/domain/settings/types";

/** The language that the interface is shown in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage("system", [i18n.language]);
}
