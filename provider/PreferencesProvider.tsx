import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { resolveLanguage } from "@/domain/settings/resolveLanguage";
import type { Appearance, LanguagePreference } from "@/domain/settings/types";
import { createI18n } from "@/i18n/createI18n";
import { ColorSchemeContext } from "@/theme";
import { createPaperTheme } from "@/theme/libraryThemes";

import { useServices } from "./ServicesContext";

interface PreferencesProviderProps {
  appearance: Appearance;
  language: LanguagePreference;
  children: ReactNode;
}

/** Applies the user's appearance and language to everything below it. */
export function PreferencesProvider({
  appearance,
  language,
  children,
}: PreferencesProviderProps): ReactElement {
  const services = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const resolvedLanguage = resolveLanguage(language, services.getSystemLanguageTags());
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  useEffect(() => {
    services.setNativeAppearance(appearance);
  }, [services, appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
