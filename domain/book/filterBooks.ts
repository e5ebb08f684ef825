import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

/** The books whose title or author contains `query`, compared as phrase search compares. */
export function filterBooks<Book extends { title: string; author: string | null }>(
  books: readonly Book[],
  query: string,
): readonly Book[] {
  const searchText = normalizeSearchText(query);
  if (searchText === "") return books;
  return books.filter(({ title, author }) =>
    [title, author ?? ""].some((field) => normalizeSearchText(field).includes(searchText)),
  );
}
