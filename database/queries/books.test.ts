import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { listBooksWithCounts } from "./books";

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
