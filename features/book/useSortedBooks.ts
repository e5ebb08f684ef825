import type { UseQueryResult } from "@tanstack/react-query";

import { listBooksWithCounts, type BookWithCount } from "@/database/queries/books";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useLanguage } from "@/i18n/useLanguage";

export function useSortedBooks(): UseQueryResult<BookWithCount[]> {
  const language = useLanguage();
  return useLibraryQuery(["books", language], (handle) => listBooksWithCounts(handle, language));
}
