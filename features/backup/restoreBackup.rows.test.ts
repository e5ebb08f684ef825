import { deleteBook, listBooks, updateBook } from "@/database/queries/books";
import { deletePhrases, updatePhrases } from "@/database/queries/phrases";
import { searchPhrases } from "@/database/queries/searchPhrases";
import { getSource, updateSource } from "@/database/queries/sources";
import { phrases } from "@/database/schema";
import type { Phrase, Source } from "@/database/types";
import type { Library } from "@/features/library/types";
import { cloneLibrary, transferLibrary } from "@/tests/support/backupFiles";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";

// Both phones start with the same book, source and phrase, last edited at updatedAt=1.
let local: Library;
let remote: Library;

beforeEach(async () => {
  local = await createTestLibrary();
  const bookId = await seedBook(local, { id: "book", updatedAt: 1 });
  const source = { id: "source", bookId, text: "Fog lifts.", updatedAt: 1 };
  await seedPhrase(local, { id: "phrase", text: "lifts", updatedAt: 1, source });
  remote = await cloneLibrary(local);
});

function editSource({ database }: Library, changes: Partial<Source>) {
  return database.runTransaction((handle) => updateSource(handle, "source", changes));
}

function editPhrase({ database }: Library, changes: Partial<Phrase>) {
  return database.runTransaction((handle) => updatePhrases(handle, ["phrase"], changes));
}

async function editAllRows(library: Library, comment: string, updatedAt: number) {
  await library.database.runQuery((handle) => updateBook(handle, "book", { comment, updatedAt }));
  await editSource(library, { comment, updatedAt });
  await editPhrase(library, { note: comment, updatedAt });
}

const getLocalSource = () => local.database.runQuery((handle) => getSource(handle, "source"));
const listLocalPhrases = () => local.database.runQuery((handle) => handle.select().from(phrases));

test.each([
  { localTime: 2, backupTime: 3, expected: "backup" },
  { localTime: 3, backupTime: 2, expected: "local" },
  { localTime: 2, backupTime: 2, expected: "local" },
])(
  "the $expected rows win when updatedAt is $localTime locally and $backupTime in the backup",
  async ({ localTime, backupTime, expected }) => {
    await editAllRows(local, "local", localTime);
    await editAllRows(remote, "backup", backupTime);

    await transferLibrary(remote, local);

    expect(await local.database.runQuery(listBooks)).toMatchObject([{ comment: expected }]);
    expect(await getLocalSource()).toMatchObject({ comment: expected });
    expect(await listLocalPhrases()).toMatchObject([{ note: expected }]);
  },
);

test("rows that only one side has are all kept", async () => {
  await seedPhrase(local, { text: "Only here." });
  await seedPhrase(remote, { text: "Only there." });

  await transferLibrary(remote, local);

  const texts = (await listLocalPhrases()).map((phrase) => phrase.text);
  expect(texts.sort()).toEqual(["Only here.", "Only there.", "lifts"]);
});

test("the preview counts added, updated and kept rows", async () => {
  await seedPhrase(remote, { text: "A highlight.", source: { kind: "imported" } });
  await seedBook(remote);
  await editSource(remote, { updatedAt: 2 });
  await editPhrase(local, { updatedAt: 2 });

  const preview = await transferLibrary(remote, local);

  expect(preview.changes).toEqual({
    added: { phraseCount: 1, pageCount: 0, bookCount: 1 },
    updated: { phraseCount: 0, pageCount: 1, bookCount: 0 },
    kept: { phraseCount: 1, pageCount: 0, bookCount: 0 },
  });
});

test("a local phrase is re-anchored in the backup's newer text, keeping updatedAt", async () => {
  await editSource(remote, { text: "The fog lifts.", updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await listLocalPhrases()).toMatchObject([{ start: 8, end: 13, updatedAt: 1 }]);
});

test("a newer backup phrase is re-anchored in the newer local text", async () => {
  await editPhrase(remote, { note: "Mornings", updatedAt: 2 });
  await editSource(local, { text: "The fog lifts.", updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await listLocalPhrases()).toMatchObject([{ note: "Mornings", start: 8, end: 13 }]);
});

test("a restored phrase that the local text no longer contains loses its range", async () => {
  await local.database.runTransaction((handle) => deletePhrases(handle, ["phrase"]));
  await editSource(local, { text: "Fog stays.", updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await listLocalPhrases()).toMatchObject([{ text: "lifts", rangeValid: false }]);
});

test("a backup phrase that had lost its range finds it in the newer local text", async () => {
  await editSource(remote, { text: "Fog stays.", updatedAt: 2 });
  await editPhrase(remote, { updatedAt: 2 });
  await editSource(local, { updatedAt: 3 });

  await transferLibrary(remote, local);

  expect(await listLocalPhrases()).toMatchObject([{ start: 4, rangeValid: true, updatedAt: 2 }]);
});

test("a range that is wrong in the backup itself is repaired", async () => {
  await editPhrase(remote, { start: 4, end: 900, anchorText: "lifts.", updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await listLocalPhrases()).toMatchObject([{ start: 4, end: 10, rangeValid: true }]);
});

test("search finds the text that won", async () => {
  await editPhrase(remote, { text: "Rises", updatedAt: 2 });

  await transferLibrary(remote, local);

  const page = await local.database.runQuery((handle) => searchPhrases(handle, { query: "rise" }));
  expect(page.results).toMatchObject([{ id: "phrase" }]);
});

test("a deleted book returns with the sources that were kept unlinked", async () => {
  await local.database.runTransaction((handle) => deleteBook(handle, "book"));

  await transferLibrary(remote, local);

  expect(await getLocalSource()).toMatchObject({ bookId: "book", updatedAt: 1 });
});

test("a source that the user took out of its book stays out", async () => {
  await editSource(local, { bookId: null, updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await getLocalSource()).toMatchObject({ bookId: null });
});
