import { removeBook, saveBook, saveBookComment } from "@/features/book/bookOperations";

import type { Action, OperationFactory } from "./types";

/** Updates the book with `bookId`, or creates one. The cover's content depends on `title`. */
function createSaveAction(
  kind: "none" | "photo" | "remote",
  title: string,
  bookId?: string,
): Action {
  return (library) => {
    const uri =
      kind === "photo"
        ? library.imageStore.createTemporaryFile(title)
        : `https://covers.test/${title}`;
    return saveBook(library, { bookId, title, author: "", publisher: "", cover: { kind, uri } });
  };
}

export const BOOK_OPERATIONS: Record<string, OperationFactory> = {
  "add a book with a photographed cover": ({ text }) => ({ run: createSaveAction("photo", text) }),

  "add a book with a downloaded cover": ({ text }) => ({
    run: createSaveAction("remote", text),
    runFallback: createSaveAction("none", text),
  }),

  "replace a book's cover": ({ book, text }) =>
    book && { run: createSaveAction("photo", text, book.id) },

  "remove a book's cover": ({ book, text }) =>
    book && { run: createSaveAction("none", text, book.id) },

  "edit a book's comment": ({ book, text }) =>
    book && { run: (library) => saveBookComment(library, { bookId: book.id, comment: text }) },

  "delete a book and keep its sources": ({ book }) =>
    book && {
      run: (library) => removeBook(library, { bookId: book.id, sourceHandling: "unlink" }),
    },

  "delete a book with its sources": ({ book }) =>
    book && {
      run: (library) => removeBook(library, { bookId: book.id, sourceHandling: "delete" }),
    },
};
