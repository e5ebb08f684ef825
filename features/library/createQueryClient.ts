import { QueryClient } from "@tanstack/react-query";

/** The first element of every database query's key. */
export const LIBRARY_QUERY_KEY = "library";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local and changes only through this app's writes, which invalidate it.
      // Dropping unused results means that a screen never opens on outdated rows.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}
