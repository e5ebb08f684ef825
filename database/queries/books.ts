import { eq, sql } from "drizzle-orm";

import { bookPhraseCounts, books } from "@/database/schema";
import type { Book, QueryHandle } from "@/database/types";
import { createTitleComparator } from "@/domain/book/createTitleComparator";
import type { Language } from "@/domain/settings/types";

import { insertRows } from "./sqlHelpers";

export type NewBook = typeof books.$inferInsert;
export type BookSummary = Pick<Book, "id" | "title" | "author" | "thumbnailPath" | "updatedAt">;

export interface BookWithCount extends BookSummary {
  phraseCount: number;
}

export const bookSummaryColumns = {
  id: books.id,
  title: books.title,
  author: books.author,
  thumbnailPath: books.thumbnailPath,
  // A new cover keeps its file name, so only this makes a list row render it.
  updatedAt: books.updatedAt,
};

export function insertBooks(handle: QueryHandle, newBooks: readonly NewBook[]): Promise<void> {
  return insertRows(handle, books, newBooks);
}

export async function getBook(handle: QueryHandle, bookId: string): Promise<Book | null> {
  const [book] = await handle.select().from(books).where(eq(books.id, bookId));
  return book ?? null;
}

export function listBooks(handle: QueryHandle): Promise<Book[]> {
  return handle.select().from(books);
}

/** Sorted by title as `language` sorts, which SQLite's collations cannot do. */
export async function listBooksWithCounts(
  handle: QueryHandle,
  language: Language,
): Promise<BookWithCount[]> {
  const phraseCount = sql<number>`coalesce(${bookPhraseCounts.phraseCount}, 0)`;
  const rows = await handle
    .select({ ...bookSummaryColumns, phraseCount })
    .from(books)
    .leftJoin(bookPhraseCounts, eq(bookPhraseCounts.bookId, books.id));
  const compareTitles = createTitleComparator(language);
  return rows.sort((first, second) => compareTitles(first.title, second.title));
}

export async function countPhrasesOfBook(handle: QueryHandle, bookId: string): Promise<number> {
  const [row] = await handle
    .select()
    .from(bookPhraseCounts)
    .where(eq(bookPhraseCounts.bookId, bookId));
  return row?.phraseCount ?? 0;
}

export async function updateBook(
  handle: QueryHandle,
  bookId: string,
  changes: Partial<Book>,
): Promise<void> {
  await handle.update(books).set(changes).where(eq(books.id, bookId));
}

/** The book's sources stay, with `bookId` set to null. */
export async function deleteBook(handle: QueryHandle, bookId: string): Promise<void> {
  await handle.delete(books).where(eq(books.id, bookId));
}
