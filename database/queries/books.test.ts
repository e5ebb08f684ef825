import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { countPhrasesOfBook, listBooksWithCounts } from "./books";
import { deletePhrases } from "./phrases";
import { deleteSource, updateSource } from "./sources";

test("listBooksWithCounts counts the phrases of each book's own sources", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { title: "Tides" });
  await seedPhrase(library, { text: "The ebb.", source: { bookId } });
  await seedPhrase(library, { text: "The flood.", source: { bookId } });
  await seedPhrase(library, { text: "From no book." });
  await seedSource(library, { bookId: await seedBook(library, { title: "Almanac" }) });

  const books = await library.database.runQuery((handle) => listBooksWithCounts(handle, "en"));

  expect(books).toMatchObject([
    { title: "Almanac", phraseCount: 0 },
    { title: "Tides", phraseCount: 2 },
  ]);
});

describe("a book's stored phrase count", () => {
  /** The first book has three phrases, two of them in `sourceId`. The second has none. */
  async function seedTwoBooks() {
    const library = await createTestLibrary();
    const bookId = await seedBook(library);
    const otherBookId = await seedBook(library);
    const sourceId = await seedSource(library, { bookId, text: "The ebb. The flood." });
    const phraseId = await seedPhrase(library, { text: "The ebb.", sourceId });
    await seedPhrase(library, { text: "The flood.", sourceId });
    await seedPhrase(library, { text: "Slack water.", source: { bookId } });

    const { runQuery, runTransaction } = library.database;
    const readCounts = () =>
      runQuery(async (handle) => [
        await countPhrasesOfBook(handle, bookId),
        await countPhrasesOfBook(handle, otherBookId),
      ]);
    return { otherBookId, sourceId, phraseId, runTransaction, readCounts };
  }

  test("excludes a deleted phrase", async () => {
    const { phraseId, runTransaction, readCounts } = await seedTwoBooks();

    await runTransaction((handle) => deletePhrases(handle, [phraseId]));

    expect(await readCounts()).toEqual([2, 0]);
  });

  test("excludes the phrases of a deleted source", async () => {
    const { sourceId, runTransaction, readCounts } = await seedTwoBooks();

    await runTransaction((handle) => deleteSource(handle, sourceId));

    expect(await readCounts()).toEqual([1, 0]);
  });

  test("follows a source to another book", async () => {
    const { otherBookId, sourceId, runTransaction, readCounts } = await seedTwoBooks();

    await runTransaction((handle) => updateSource(handle, sourceId, { bookId: otherBookId }));

    expect(await readCounts()).toEqual([1, 2]);
  });

  test("excludes the phrases of an unlinked source", async () => {
    const { sourceId, runTransaction, readCounts } = await seedTwoBooks();

    await runTransaction((handle) => updateSource(handle, sourceId, { bookId: null }));

    expect(await readCounts()).toEqual([1, 0]);
  });
});
