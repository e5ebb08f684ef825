import fc from "fast-check";

import { books } from "@/database/schema";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook } from "@/tests/support/seedLibrary";

import { updateBook } from "./books";
import { containsText } from "./containsText";

/** Frequent and rare letters, GLOB's operators, and characters of two, three and four bytes. */
const character = fc.constantFrom(..."etz *?[]жのあ一雨𠮷");
const fragment = fc.string({ unit: character, minLength: 1, maxLength: 6 });

test("containsText agrees with String.includes", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library);

  const property = fc.asyncProperty(fragment, fragment, fragment, (start, end, other) =>
    library.database.runTransaction(async (handle) => {
      const title = start + end;
      await updateBook(handle, bookId, { title });
      for (const searchText of [title, start, end, other, other + end, start + other]) {
        const matchCount = await handle.$count(books, containsText(books.title, searchText));
        expect(matchCount === 1).toBe(title.includes(searchText));
      }
    }),
  );

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
