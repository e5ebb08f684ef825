import { groupBy } from "@/domain/groupBy";
import type { Highlight } from "@/domain/import/types";

import { BookIndex } from "./BookIndex";
import type { ExistingPhraseIndex } from "./ExistingPhraseIndex";
import type { ExistingBook, PlannedBook, TargetBook } from "./types";

/** Groups `highlights` under the library's book where one matches, otherwise under a new one. */
export function groupByBook(
  highlights: readonly Highlight[],
  existingBooks: readonly ExistingBook[],
  phraseIndex: ExistingPhraseIndex,
): PlannedBook[] {
  const booksById = new Map(existingBooks.map((book) => [book.id, book]));
  const bookIndex = new BookIndex();
  for (const book of existingBooks) bookIndex.add(book);

  function findRenamedBook(group: readonly Highlight[]): ExistingBook | undefined {
    for (const highlight of group) {
      const bookId = phraseIndex.findEarlierImport(highlight)?.bookId;
      if (bookId) return booksById.get(bookId);
    }
    return undefined;
  }

  function resolveBook(group: readonly Highlight[]): TargetBook | null {
    const { bookTitle: title, author = null } = group[0] ?? {};
    if (!title) return null;
    const newBook: TargetBook = { id: null, title, author, thumbnailPath: null };
    const book = bookIndex.findMatch(newBook) ?? findRenamedBook(group) ?? newBook;
    if (book.id === null) {
      // A new book takes its author from the first of its highlights that names one.
      book.author ??= author;
      bookIndex.add(book);
    }
    return book;
  }

  const groups = groupBy(highlights, ({ bookTitle, author }) =>
    JSON.stringify([bookTitle, author]),
  );
  return [...groupBy(groups.values(), resolveBook)].map(([book, bookGroups]) => ({
    book,
    highlights: bookGroups.flat(),
  }));
}
