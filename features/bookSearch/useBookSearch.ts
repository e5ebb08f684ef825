import { useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import type { BookHit } from "@/domain/book/types";
import { useServices } from "@/provider/ServicesContext";
import { BookSearchError, type BookSearchFailure } from "@/services/errors";

import { useIsOnline } from "./useIsOnline";

const MIN_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 400;

export type BookSearchState =
  | { status: "idle" | "loading" | "noMatch" }
  | { status: "results"; hits: BookHit[] }
  | { status: BookSearchFailure; retry: () => void };

export function useBookSearch(query: string): BookSearchState {
  const { bookSearch } = useServices();
  const isOnline = useIsOnline();
  const trimmedQuery = query.trim();
  const [debouncedQuery] = useDebounce(trimmedQuery, SEARCH_DEBOUNCE_MS);
  // Each query has its own cache entry, so a late response cannot replace a newer one.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["bookSearch", debouncedQuery],
    queryFn: () => bookSearch.search(debouncedQuery),
    enabled: isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH,
  });

  if (!isOnline) return { status: "offline", retry: refetch };
  if (trimmedQuery.length < MIN_QUERY_LENGTH) return { status: "idle" };
  if (error && !isFetching) {
    return {
      status: error instanceof BookSearchError ? error.reason : "unavailable",
      retry: refetch,
    };
  }
  if (!data) return { status: "loading" };
  return data.length > 0 ? { status: "results", hits: data } : { status: "noMatch" };
}
