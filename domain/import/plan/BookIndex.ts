import { getBookMatchKey } from "@/domain/book/getBookMatchKey";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import type { TargetBook } from "./types";

interface IndexedBook {
  book: TargetBook;
  titleKey: string;
  matchKey: string;
  authorWords: string[];
}

/** Finds a book by title and author, however each exporter writes the author. */
export class BookIndex {
  private readonly entriesByTitle = new Map<string, Map<TargetBook, IndexedBook>>();

  /** Adding a book again updates its author. */
  add(book: TargetBook): void {
    const entry = createIndexedBook(book);
    const entries = this.entriesByTitle.get(entry.titleKey) ?? new Map<TargetBook, IndexedBook>();
    this.entriesByTitle.set(entry.titleKey, entries.set(book, entry));
  }

  /** Prefers the same author. Failing that, either side may lack the author or a co-author. */
  findMatch(book: TargetBook): TargetBook | undefined {
    const { titleKey, matchKey, authorWords } = createIndexedBook(book);
    const entries = [...(this.entriesByTitle.get(titleKey)?.values() ?? [])];
    const match =
      entries.find((entry) => entry.matchKey === matchKey) ??
      entries.find(
        (entry) =>
          isSubset(entry.authorWords, authorWords) || isSubset(authorWords, entry.authorWords),
      );
    return match?.book;
  }
}

function createIndexedBook(book: TargetBook): IndexedBook {
  return {
    book,
    titleKey: getBookMatchKey({ title: book.title, author: null }),
    matchKey: getBookMatchKey(book),
    authorWords: normalizeSearchText(book.author ?? "").match(/[\p{L}\p{N}]+/gu) ?? [],
  };
}

function isSubset(words: readonly string[], otherWords: readonly string[]): boolean {
  return words.every((word) => otherWords.includes(word));
}
