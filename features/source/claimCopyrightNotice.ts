import { getBook, updateBook } from "@/database/queries/books";
import { getSettings, updateSettings } from "@/database/queries/settings";
import { countPageSources } from "@/database/queries/sources";
import type { QueryHandle } from "@/database/types";
import type { CopyrightNotice } from "@/domain/source/types";

export const LARGE_BOOK_PAGE_COUNT = 100;

/** The notice that is due after a source was saved to `bookId`. It is recorded as shown. */
export async function claimCopyrightNotice(
  handle: QueryHandle,
  bookId: string | null,
): Promise<CopyrightNotice | null> {
  if (!(await getSettings(handle)).copyrightNoticeShown) {
    await updateSettings(handle, { copyrightNoticeShown: true });
    return "firstSource";
  }

  const book = bookId === null ? null : await getBook(handle, bookId);
  if (!book || book.copyrightNoticeShown) return null;
  if ((await countPageSources(handle, book.id)) <= LARGE_BOOK_PAGE_COUNT) return null;
  await updateBook(handle, book.id, { copyrightNoticeShown: true });
  return "largeBook";
}
