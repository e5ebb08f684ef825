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
    const newBook = createNewBook(group);
    if (!newBook) return null;
    const book = bookIndex.findMatch(newBook) ?? findRenamedBook(group) ?? newBook;
    if (book.id === null) {
      // A new book takes its author from the first of its highlights that names one.
      book.author ??= newBook.author;
      bookIndex.add(book);
    }
    return book;
  }

  const groups = groupBy(highlights, ({ bookTitle, author }) =>
    JSON.stringify([bookTitle, author]),
  );
  for (const group of groups.values()) {
    const newBook = createNewBook(group);
    const namedBookId = newBook && bookIndex.findMatch(newBook)?.id;
    if (namedBookId) phraseIndex.markBookAsReferenced(namedBookId);
  }
  return [...groupBy(groups.values(), resolveBook)].map(([book, bookGroups]) => ({
    book,
    highlights: bookGroups.flat(),
  }));
}

function createNewBook([highlight]: readonly Highlight[]): TargetBook | null {
  if (!highlight?.bookTitle) return null;
  return { id: null, title: highlight.bookTitle, author: highlight.author, thumbnailPath: null };
}
