import { useMemo } from "react";

import type { BookWithCount } from "@/database/queries/books";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

/** The books whose title or author contains `query`, compared as phrase search compares. */
export function useBookFilter(
  books: readonly BookWithCount[],
  query: string,
): readonly BookWithCount[] {
  const searchText = normalizeSearchText(query);
  const isFiltering = searchText !== "";
  // Normalised once, at the first keystroke.
  const searchFields = useMemo(
    () =>
      isFiltering
        ? books.map(({ title, author }) => [title, author ?? ""].map(normalizeSearchText))
        : null,
    [books, isFiltering],
  );
  if (!searchFields) return books;
  return books.filter((_, index) =>
    searchFields[index]?.some((field) => field.includes(searchText)),
  );
}
