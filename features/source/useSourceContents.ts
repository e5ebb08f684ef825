import type { UseQueryResult } from "@tanstack/react-query";

import { getBook } from "@/database/queries/books";
import { listPhraseItemsOfSource, type PhraseItem } from "@/database/queries/phraseItems";
import { getSource } from "@/database/queries/sources";
import type { Book, Source } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export interface SourceContents {
  source: Source;
  book: Book | null;
  phrases: PhraseItem[];
  /** The phrases whose range is still valid. */
  anchoredPhrases: PhraseItem[];
}

export function useSourceContents(sourceId: string): UseQueryResult<SourceContents | null> {
  return useLibraryQuery(["sourceContents", sourceId], async (handle) => {
    const source = await getSource(handle, sourceId);
    if (!source) return null;
    const book = source.bookId === null ? null : await getBook(handle, source.bookId);
    const phrases = await listPhraseItemsOfSource(handle, sourceId);
    return {
      source,
      book,
      phrases,
      anchoredPhrases: phrases.filter((phrase) => phrase.rangeValid),
    };
  });
}
