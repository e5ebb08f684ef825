import type { UseQueryResult } from "@tanstack/react-query";

import { getBook } from "@/database/queries/books";
import type { Book } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export function useBook(bookId: string | null): UseQueryResult<Book | null> {
  return useLibraryQuery(["book", bookId], async (handle) =>
    bookId === null ? null : getBook(handle, bookId),
  );
}
