import type { UseQueryResult } from "@tanstack/react-query";

import { countPhrasesOfBook, getBook } from "@/database/queries/books";
import { listTagIdsOfBook } from "@/database/queries/phraseTags";
import { listPageSources, type SourceSummary } from "@/database/queries/sources";
import { listTags } from "@/database/queries/tags";
import type { Book, Tag } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export interface BookContents {
  book: Book;
  pages: SourceSummary[];
  phraseCount: number;
  /** The tags that the book's phrases have. */
  tags: Tag[];
}

export function useBookContents(bookId: string): UseQueryResult<BookContents | null> {
  return useLibraryQuery(["bookContents", bookId], async (handle) => {
    const book = await getBook(handle, bookId);
    if (!book) return null;
    const tagIds = new Set(await listTagIdsOfBook(handle, bookId));
    return {
      book,
      pages: await listPageSources(handle, bookId),
      phraseCount: await countPhrasesOfBook(handle, bookId),
      tags: (await listTags(handle)).filter((tag) => tagIds.has(tag.id)),
    };
  });
}
