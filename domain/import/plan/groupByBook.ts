import { getBookMatchKey } from "@/domain/book/getBookMatchKey";
import { groupBy } from "@/domain/groupBy";
import type { Highlight } from "@/domain/import/types";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import type { ExistingPhraseIndex } from "./ExistingPhraseIndex";
import type { ExistingBook, PlannedBook, TargetBook } from "./types";

/** Groups `highlights` under the library's book where one matches, otherwise under a new one. */
export function groupByBook(
  highlights: readonly Highlight[],
  existingBooks: readonly ExistingBook[],
  phraseIndex: ExistingPhraseIndex,
): PlannedBook[] {
  const booksById = new Map(existingBooks.map((book) => [book.id, book]));
  const booksByTitle = groupBy<TargetBook, string>(existingBooks, getTitleKey);

  function findRenamedBook(group: readonly Highlight[]): ExistingBook | undefined {
    const bookIds = group.map((highlight) => phraseIndex.findEarlierImport(highlight)?.bookId);
    return booksById.get(bookIds.find(Boolean) ?? "");
  }

  function resolveBook(group: readonly Highlight[]): TargetBook | null {
    const { bookTitle: title, author = null } = group[0] ?? {};
    if (!title) return null;
    const newBook: TargetBook = { id: null, title, author, thumbnailPath: null };
    const sameTitleBooks = booksByTitle.get(getTitleKey(newBook)) ?? [];
    const match = findByAuthor(sameTitleBooks, newBook) ?? findRenamedBook(group);
    if (!match) booksByTitle.set(getTitleKey(newBook), [...sameTitleBooks, newBook]);
    // A new book takes its author from the first of its highlights that names one.
    if (match?.id === null) match.author ??= author;
    return match ?? newBook;
  }

  const groups = groupBy(highlights, ({ bookTitle, author }) =>
    JSON.stringify([bookTitle, author]),
  );
  return [...groupBy(groups.values(), resolveBook)].map(([book, bookGroups]) => ({
    book,
    highlights: bookGroups.flat(),
  }));
}

function findByAuthor(candidates: TargetBook[], book: TargetBook): TargetBook | undefined {
  const matchKey = getBookMatchKey(book);
  return (
    candidates.find((candidate) => getBookMatchKey(candidate) === matchKey) ??
    candidates.find(
      ({ author }) => includesNames(author, book.author) || includesNames(book.author, author),
    )
  );
}

/** Ignores order and punctuation, so a missing author or an omitted co-author still matches. */
function includesNames(author: string | null, otherAuthor: string | null): boolean {
  const names = splitNames(author);
  return splitNames(otherAuthor).every((name) => names.includes(name));
}

function splitNames(author: string | null): string[] {
  return normalizeSearchText(author ?? "").match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getTitleKey({ title }: TargetBook): string {
  return getBookMatchKey({ title, author: null });
}
