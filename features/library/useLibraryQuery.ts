import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";

import type { DatabaseOperation } from "@/database/types";

import { LIBRARY_QUERY_KEY } from "./createQueryClient";
import { useLibrary } from "./LibraryContext";

/** Reads from the database, and again after each write. `key` lists what `query` depends on. */
export function useLibraryQuery<Result>(
  key: QueryKey,
  query: DatabaseOperation<Result>,
): UseQueryResult<Result> {
  const { database } = useLibrary();
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => database.runQuery(query),
  });
}
