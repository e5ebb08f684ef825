import { deleteBook, getBook, insertBooks, listBooks, updateBook } from "@/database/queries/books";
import { deleteSourcesOfBook } from "@/database/queries/sources";
import type { Book } from "@/database/types";
import { getBookMatchKey } from "@/domain/book/getBookMatchKey";
import { hasChanges } from "@/domain/hasChanges";
import { getThumbnailFileName } from "@/domain/imageFileNames";
import { sanitizeOptionalText, sanitizeText } from "@/domain/text/sanitizeText";
import { runImageTransaction } from "@/features/library/runImageTransaction";
import type { Library } from "@/features/library/types";

const MAX_COVER_LONG_EDGE = 600;

export type CoverChoice =
  | { kind: "none" }
  | { kind: "stored"; fileName: string }
  | { kind: "remote" | "photo"; uri: string };

export interface BookFields {
  title: string;
  author: string;
  publisher: string;
  cover: CoverChoice;
}

/** Returns the temporary URI of a new cover, or null when there is none to store. */
async function prepareCover(
  { imageStore, imageProcessor }: Library,
  cover: CoverChoice,
): Promise<string | null> {
  if (cover.kind === "photo") return imageProcessor.prepareImage(cover.uri, MAX_COVER_LONG_EDGE);
  // After a failed download the book still saves, with a typeset cover.
  if (cover.kind === "remote") return imageStore.downloadTemporaryFile(cover.uri).catch(() => null);
  return null;
}

/** Creates a book, or updates the one with `bookId`. Returns the book's id. */
export async function saveBook(
  library: Library,
  { bookId, externalId, cover, ...fields }: BookFields & { bookId?: string; externalId?: string },
): Promise<string> {
  const id = bookId ?? library.generateId();
  const coverUri = await prepareCover(library, cover);
  const coverFileName = cover.kind === "stored" ? cover.fileName : getThumbnailFileName(id);
  const hasCover = coverUri !== null || cover.kind === "stored";
  const values = {
    title: sanitizeText(fields.title).trim(),
    author: sanitizeOptionalText(fields.author),
    publisher: sanitizeOptionalText(fields.publisher),
    thumbnailPath: hasCover ? coverFileName : null,
  };
  const updatedAt = Date.now();
  await runImageTransaction(library, async (handle, images) => {
    if (coverUri) await images.importTemporaryFile(coverUri, coverFileName);
    if (!hasCover) images.deleteOnSuccess([coverFileName]);
    if (!bookId) {
      await insertBooks(handle, [{ ...values, id, externalId, createdAt: updatedAt, updatedAt }]);
    } else if (coverUri || hasChanges(await getBook(handle, id), values)) {
      await updateBook(handle, id, { ...values, updatedAt });
    }
  });
  return id;
}

/** The library's book with the same `externalId`, or with the same title and author. */
export async function findMatchingBook(
  { database }: Library,
  candidate: { title: string; author: string; externalId?: string },
): Promise<Book | null> {
  const matchKey = getBookMatchKey(candidate);
  const books = await database.runQuery(listBooks);
  return (
    books.find(
      (book) =>
        (book.externalId !== null && book.externalId === candidate.externalId) ||
        getBookMatchKey(book) === matchKey,
    ) ?? null
  );
}

export function saveBookComment(
  { database }: Library,
  { bookId, comment }: { bookId: string; comment: string },
): Promise<void> {
  const changes = { comment: sanitizeOptionalText(comment) };
  return database.runTransaction(async (handle) => {
    if (!hasChanges(await getBook(handle, bookId), changes)) return;
    await updateBook(handle, bookId, { ...changes, updatedAt: Date.now() });
  });
}

export function removeBook(
  library: Library,
  { bookId, sourceHandling }: { bookId: string; sourceHandling: "unlink" | "delete" },
): Promise<void> {
  return runImageTransaction(library, async (handle, images) => {
    if (sourceHandling === "delete") {
      images.deleteOnSuccess(await deleteSourcesOfBook(handle, bookId));
    }
    await deleteBook(handle, bookId);
    images.deleteOnSuccess([getThumbnailFileName(bookId)]);
  });
}
