import { listBooks } from "@/database/queries/books";
import { listPhraseIdsForExport } from "@/database/queries/highlights";
import { listPhraseItems, type PhraseItem } from "@/database/queries/phraseItems";
import type { Book, QueryHandle } from "@/database/types";
import { createTitleComparator } from "@/domain/book/createTitleComparator";
import type { ExportedBook } from "@/domain/export/types";
import { groupBy } from "@/domain/groupBy";
import type { Language } from "@/domain/settings/types";
import { comparePageLabels } from "@/domain/source/comparePageLabels";
import { splitIntoBatches } from "@/domain/splitIntoBatches";
import type { ReportProgress } from "@/features/task/taskControl";

const PHRASES_PER_BATCH = 500;

export interface ExportScope {
  /** Absent for the whole library. */
  bookId?: string;
  /** Decides the order of titles. */
  language: Language;
}

/** Books by title with their phrases in page order, then the phrases that have no book. */
export async function readExportedBooks(
  handle: QueryHandle,
  { bookId, language }: ExportScope,
  reportProgress: ReportProgress,
): Promise<ExportedBook[]> {
  const phraseIds = await listPhraseIdsForExport(handle, bookId);
  const items: PhraseItem[] = [];
  for (const batch of splitIntoBatches(phraseIds, PHRASES_PER_BATCH)) {
    items.push(...(await listPhraseItems(handle, batch)));
    await reportProgress(items.length / phraseIds.length);
  }

  const itemsByBookId = groupBy(items, (item) => item.book?.id ?? null);
  const compareTitles = createTitleComparator(language);
  const books = (await listBooks(handle))
    .filter((book) => bookId === undefined || book.id === bookId)
    .sort((first, second) => compareTitles(first.title, second.title));
  const exportedBooks: ExportedBook[] = [];
  for (const book of [...books, null]) {
    exportedBooks.push(createExportedBook(book, itemsByBookId.get(book?.id ?? null) ?? []));
    await reportProgress(1);
  }
  return exportedBooks.filter((book) => book.phrases.length > 0 || book.comment !== null);
}

function createExportedBook(book: Book | null, items: readonly PhraseItem[]): ExportedBook {
  const phrases = items.map(({ text, pageLabel, note, tags, createdAt }) => ({
    text,
    pageLabel,
    note,
    tagNames: tags.map((tag) => tag.name),
    createdAt: new Date(createdAt),
  }));
  return {
    title: book?.title ?? null,
    author: book?.author ?? null,
    comment: book?.comment ?? null,
    phrases: phrases.sort((first, second) => comparePageLabels(first.pageLabel, second.pageLabel)),
  };
}
