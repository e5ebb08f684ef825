import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import {
  searchPhrases,
  type PhraseCursor,
  type PhraseFilter,
  type PhraseSearchPage,
  type PhraseSearchResult,
} from "@/database/queries/searchPhrases";
import { LIBRARY_QUERY_KEY } from "@/features/library/createQueryClient";
import { useLibrary } from "@/features/library/LibraryContext";

export interface PhraseSearch {
  /** The filter that produced `results`. It lags behind the requested one while that runs. */
  filter: PhraseFilter;
  results: PhraseSearchResult[];
}

function mergePages({ pages }: InfiniteData<PhraseSearchPage & PhraseSearch>): PhraseSearch {
  return { filter: pages[0]?.filter ?? {}, results: pages.flatMap((page) => page.results) };
}

export function usePhraseSearch(filter: PhraseFilter): UseInfiniteQueryResult<PhraseSearch> {
  const { database } = useLibrary();
  return useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, "phrases", filter],
    queryFn: async ({ pageParam, signal }) => {
      const page = await database.runQuery((handle) => {
        // The user may have typed on while this search waited for the database.
        if (signal.aborted) throw new Error("A newer filter superseded this search");
        return searchPhrases(handle, filter, pageParam);
      });
      return { ...page, filter };
    },
    initialPageParam: null as PhraseCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}
