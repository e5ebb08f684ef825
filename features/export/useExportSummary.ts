import type { UseQueryResult } from "@tanstack/react-query";

import { type BookSummary, countPhrasesOfBook, getBook } from "@/database/queries/books";
import { countPhrases } from "@/database/queries/phrases";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export interface ExportSummary {
  /** Null for the whole library. */
  book: BookSummary | null;
  phraseCount: number;
}

/** The data is null when the book no longer exists. */
export function useExportSummary(bookId?: string): UseQueryResult<ExportSummary | null> {
  return useLibraryQuery(["exportSummary", bookId], async (handle) => {
    if (bookId === undefined) return { book: null, phraseCount: await countPhrases(handle) };
    const book = await getBook(handle, bookId);
    return book && { book, phraseCount: await countPhrasesOfBook(handle, bookId) };
  });
}
