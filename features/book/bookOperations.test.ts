import { getBook } from "@/database/queries/books";
import { getSettings } from "@/database/queries/settings";
import { saveSettings } from "@/features/library/saveSettings";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook } from "@/tests/support/seedLibrary";

import { findMatchingBook, removeBook, saveBook } from "./bookOperations";

const FIELDS = {
  title: "The Salt Road",
  author: "",
  publisher: "",
  cover: { kind: "remote", uri: "https://covers.example/1.jpg" },
} as const;
let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

test("a failed download still saves the book, without a thumbnail", async () => {
  jest
    .spyOn(library.imageStore, "downloadTemporaryFile")
    .mockRejectedValue(new Error("HTTP status 404"));

  const bookId = await saveBook(library, FIELDS);

  expect(await library.database.runQuery((handle) => getBook(handle, bookId))).toMatchObject({
    title: "The Salt Road",
    thumbnailPath: null,
  });
});

test("a photo replaces the cover under the same name and leaves no other file", async () => {
  const { imageStore } = library;
  const bookId = await saveBook(library, FIELDS);
  const coverUri = imageStore.getUri(`thumb_${bookId}.jpg`);

  await saveBook(library, {
    ...FIELDS,
    bookId,
    cover: { kind: "photo", uri: imageStore.createTemporaryFile("new cover") },
  });

  expect(await imageStore.listFileNames()).toHaveLength(1);
  expect(imageStore.readContent(coverUri)).toBe("new cover");
});

test("removing the cover deletes its file", async () => {
  const bookId = await saveBook(library, FIELDS);

  await saveBook(library, { ...FIELDS, bookId, cover: { kind: "none" } });

  expect(await library.imageStore.listFileNames()).toEqual([]);
});

test("findMatchingBook recognises a renamed book by its externalId", async () => {
  const bookId = await seedBook(library, { title: "My own title", externalId: "work-1" });

  expect(await findMatchingBook(library, { ...FIELDS, externalId: "work-1" })).toMatchObject({
    id: bookId,
  });
});

test("findMatchingBook does not match two books for both lacking an externalId", async () => {
  await seedBook(library, { title: "Another book" });

  expect(await findMatchingBook(library, FIELDS)).toBeNull();
});

test("removing the last used book clears lastBookId", async () => {
  const bookId = await seedBook(library);
  await saveSettings(library, { lastBookId: bookId });

  await removeBook(library, { bookId, sourceHandling: "unlink" });

  expect((await library.database.runQuery(getSettings)).lastBookId).toBeNull();
});
