import { useQueryClient } from "@tanstack/react-query";

import { LIBRARY_QUERY_KEY } from "./createQueryClient";

/** Returns the function that makes every screen read the database again. */
export function useInvalidateLibrary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
}
