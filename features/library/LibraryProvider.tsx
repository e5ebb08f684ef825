import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";

import { getSettings } from "@/database/queries/settings";
import { PreferencesProvider } from "@/provider/PreferencesProvider";
import { useServices } from "@/provider/ServicesContext";

import { LIBRARY_QUERY_KEY } from "./createQueryClient";
import { LibraryContext } from "./LibraryContext";
import { OpenErrorView } from "./OpenErrorView";
import { openLibraryOnce } from "./openLibraryOnce";

/** Opens the library behind the splash screen, then shows `children` or why it failed. */
export function LibraryProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const libraryQuery = useQuery({
    queryKey: ["openLibrary"],
    queryFn: () => openLibraryOnce(services),
  });
  const library = libraryQuery.data;
  const settingsQuery = useQuery({
    queryKey: [LIBRARY_QUERY_KEY, "settings"],
    queryFn: library ? () => library.database.runQuery(getSettings) : skipToken,
  });
  const settings = settingsQuery.data;

  const contextValue = useMemo(
    () => library && settings && { library, settings },
    [library, settings],
  );
  const { error, refetch } = library ? settingsQuery : libraryQuery;
  const hasContent = contextValue !== undefined || error !== null;

  useEffect(() => {
    if (hasContent) services.hideSplashScreen();
  }, [services, hasContent]);

  return (
    <PreferencesProvider
      appearance={settings?.appearance ?? "system"}
      language={settings?.language ?? "system"}
    >
      {contextValue && <LibraryContext value={contextValue}>{children}</LibraryContext>}
      {!contextValue && error && <OpenErrorView error={error} onRetry={refetch} />}
    </PreferencesProvider>
  );
}
