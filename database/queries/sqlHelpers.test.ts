import { books } from "@/database/schema";
import { createTestLibrary } from "@/tests/support/createTestLibrary";

import { getBook, type NewBook } from "./books";
import { insertRows } from "./sqlHelpers";

async function insertAndRead(fields: Partial<NewBook>) {
  const { database } = await createTestLibrary();
  const book = { id: "book", title: "Tides", createdAt: 1, updatedAt: 1, ...fields };
  return database.runTransaction(async (handle) => {
    await insertRows(handle, books, [book]);
    return getBook(handle, book.id);
  });
}

test.each(['["a", 1]', "null", "1.50", 'a "b" \\n \\u0041\n\t', "𠮷野 🌊"])(
  "insertRows stores the text %j unchanged",
  async (title) => {
    expect(await insertAndRead({ title })).toMatchObject({ title });
  },
);

test("insertRows gives an omitted column its default, or null", async () => {
  expect(await insertAndRead({})).toMatchObject({ copyrightNoticeShown: false, author: null });
});

test("insertRows stores a lone surrogate as U+FFFD", async () => {
  expect(await insertAndRead({ title: "a\ud83c" })).toMatchObject({ title: "a\ufffd" });
});
