import { deleteBook, insertBooks, listBooks, updateBook } from "@/database/queries/books";
import { deleteSourcesOfBook } from "@/database/queries/sources";
import type { Book } from "@/database/types";
import { getBookMatchKey } from "@/domain/book/getBookMatchKey";
import { getThumbnailFileName } from "@/domain/imageFileNames";
import { sanitizeOptionalText, sanitizeText } from "@/domain/text/sanitizeText";
import { runImageTransaction, type ImageTransaction } from "@/features/library/runImageTransaction";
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

/** Returns the book's `thumbnailPath`. */
async function storeCover(
  { imageStore, imageProcessor }: Library,
  images: ImageTransaction,
  cover: CoverChoice,
  fileName: string,
): Promise<string | null> {
  switch (cover.kind) {
    case "stored":
      return cover.fileName;
    case "none":
      images.deleteOnSuccess([fileName]);
      return null;
    case "photo":
      await images.importTemporaryFile(
        await imageProcessor.prepareImage(cover.uri, MAX_COVER_LONG_EDGE),
        fileName,
      );
      return fileName;
    case "remote":
      try {
        await images.importTemporaryFile(
          await imageStore.downloadTemporaryFile(cover.uri),
          fileName,
        );
        return fileName;
      } catch {
        // The book still saves, with a typeset cover.
        return null;
      }
  }
}

/** Creates a book, or updates the one with `bookId`. Returns the book's id. */
export async function saveBook(
  library: Library,
  { bookId, externalId, cover, ...fields }: BookFields & { bookId?: string; externalId?: string },
): Promise<string> {
  const id = bookId ?? library.generateId();
  await runImageTransaction(library.imageStore, async (images) => {
    const values = {
      title: sanitizeText(fields.title).trim(),
      author: sanitizeOptionalText(fields.author),
      publisher: sanitizeOptionalText(fields.publisher),
      thumbnailPath: await storeCover(library, images, cover, getThumbnailFileName(id)),
      updatedAt: Date.now(),
    };
    await library.database.runTransaction((handle) =>
      bookId
        ? updateBook(handle, id, values)
        : insertBooks(handle, [{ ...values, id, externalId, createdAt: values.updatedAt }]),
    );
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
  const changes = { comment: sanitizeOptionalText(comment), updatedAt: Date.now() };
  return database.runTransaction((handle) => updateBook(handle, bookId, changes));
}

export function removeBook(
  { database, imageStore }: Library,
  { bookId, sourceHandling }: { bookId: string; sourceHandling: "unlink" | "delete" },
): Promise<void> {
  return runImageTransaction(imageStore, (images) =>
    database.runTransaction(async (handle) => {
      if (sourceHandling === "delete")
        images.deleteOnSuccess(await deleteSourcesOfBook(handle, bookId));
      await deleteBook(handle, bookId);
      images.deleteOnSuccess([getThumbnailFileName(bookId)]);
    }),
  );
}
