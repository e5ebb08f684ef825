import { updateBook } from "@/database/queries/books";
import { deletePhrases } from "@/database/queries/phrases";
import { searchPhrases } from "@/database/queries/searchPhrases";
import { countPageSources, listPageSources } from "@/database/queries/sources";
import { isStorageFullError } from "@/features/library/isStorageFullError";
import type { Library } from "@/features/library/types";
import { TaskCancelledError } from "@/features/task/taskControl";
import { formatClippings } from "@/tests/support/clippings";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { createNumberedCsv, importFile } from "@/tests/support/importFiles";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { seedBook } from "@/tests/support/seedLibrary";

const LONG_TEXT = "The tide came in late again. ".repeat(100).trim();
const CLIPPINGS = formatClippings([
  { text: "The Café closed." },
  { kind: "Note", text: "Which one?" },
]);

async function readRows(library: Library) {
  return (await readSnapshot(library)).tables;
}

async function findPhrases({ database }: Library, query = "") {
  return (await database.runQuery((handle) => searchPhrases(handle, { query }))).results;
}

test("stores a searchable phrase with its book, page, note and original date", async () => {
  const library = await createTestLibrary();

  await importFile(library, CLIPPINGS);

  expect(await findPhrases(library, "cafe")).toMatchObject([
    {
      text: "The Café closed.",
      book: { title: "Salt Roads", author: "Okafor, Mira" },
      pageLabel: "7",
      note: "Which one?",
      createdAt: new Date(2024, 2, 5, 21, 7, 8).getTime(),
    },
  ]);
});

test("adds to the library's book instead of creating another", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { title: "Salt Roads", author: "Mira Okafor" });

  await importFile(library, CLIPPINGS);

  expect(await readRows(library)).toMatchObject({ books: [{ id: bookId }], sources: [{ bookId }] });
});

test("links existing tags by name and creates each missing tag once", async () => {
  const library = await createTestLibrary();

  await importFile(library, 'Highlight,Tags\nTide.,"life/values,Sea,SEA"');

  expect(await findPhrases(library)).toMatchObject([
    { tags: [{ name: "Life/Values" }, { name: "Sea" }] },
  ]);
});

test("keeps a long highlight whole in its source, with its opening as the phrase", async () => {
  const library = await createTestLibrary();

  await importFile(library, formatClippings([{ text: LONG_TEXT }]));

  expect(await readRows(library)).toMatchObject({
    sources: [{ kind: "imported", text: LONG_TEXT }],
    phrases: [{ text: LONG_TEXT.slice(0, 1_971), start: 0, end: 1_971, rangeValid: true }],
  });
});

test.each([
  ["clippings", CLIPPINGS],
  ["a long highlight", formatClippings([{ text: LONG_TEXT }])],
  ["undated rows without a book", "Highlight,Page\nTide.,7\nTide.,90\nTide.,90"],
])("importing %s again changes nothing", async (_, fileText) => {
  const library = await createTestLibrary();
  await importFile(library, fileText);
  const rowsBefore = await readRows(library);

  await importFile(library, fileText);

  expect(await readRows(library)).toEqual(rowsBefore);
});

test("importing again after the book was renamed adds nothing", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { title: "Salt Roads" });
  await importFile(library, CLIPPINGS);
  await library.database.runTransaction((handle) => updateBook(handle, bookId, { title: "Salt" }));

  expect(await importFile(library, CLIPPINGS)).toMatchObject({ books: [], duplicateCount: 1 });
});

test("imported sources are neither listed nor counted as pages", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { title: "Salt Roads" });

  await importFile(library, createNumberedCsv(101));

  expect(await library.database.runQuery((handle) => listPageSources(handle, bookId))).toEqual([]);
  expect(await library.database.runQuery((handle) => countPageSources(handle, bookId))).toBe(0);
});

test("an imported source is deleted with its phrase", async () => {
  const library = await createTestLibrary();
  await importFile(library, CLIPPINGS);
  const phraseIds = (await findPhrases(library)).map(({ id }) => id);

  await library.database.runTransaction((handle) => deletePhrases(handle, phraseIds));

  expect((await readRows(library)).sources).toEqual([]);
});

test("reports progress after each batch", async () => {
  const reportProgress = jest.fn();

  await importFile(await createTestLibrary(), createNumberedCsv(500), reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("cancelling at the last batch leaves the library unchanged", async () => {
  const library = await createTestLibrary();
  const rowsBefore = await readRows(library);

  const result = importFile(library, createNumberedCsv(500), async (progress) => {
    if (progress === 1) throw new TaskCancelledError();
  });

  await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
  expect(await readRows(library)).toEqual(rowsBefore);
});

test("a full disk leaves the library unchanged", async () => {
  const connection = openNodeConnection();
  const library = await createTestLibrary(createLibraryServices(connection));
  const rowsBefore = await readRows(library);
  await connection.executeScript("PRAGMA max_page_count = 150");

  const error = await importFile(library, createNumberedCsv(1_000)).catch((cause) => cause);

  expect(isStorageFullError(error)).toBe(true);
  expect(await readRows(library)).toEqual(rowsBefore);
});
