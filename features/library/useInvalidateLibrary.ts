import { useQueryClient } from "@tanstack/react-query";

import { LIBRARY_QUERY_KEY } from "./createQueryClient";

/** Returns the function that makes every screen read the database again. */
export function useInvalidateLibrary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // Queries run one at a time. The newest belong to the screen in front, so they go first.
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [LIBRARY_QUERY_KEY] })
      .reverse();
    await Promise.all(
      queries.map(({ queryKey }) => queryClient.invalidateQueries({ queryKey, exact: true })),
    );
  };
}
