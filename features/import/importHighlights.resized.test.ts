import { deletePhrases } from "@/database/queries/phrases";
import { searchPhrases } from "@/database/queries/searchPhrases";
import type { Library } from "@/features/library/types";
import { formatClippings } from "@/tests/support/clippings";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { importFile } from "@/tests/support/importFiles";

const ORIGINAL = { text: "The road was white", position: "Location 10-11" };
const EXTENDED = {
  text: "The road was white with salt.",
  position: "Location 10-12",
  date: "Friday, March 8, 2024 7:00:00 AM",
};
const BOTH_VERSIONS = formatClippings([ORIGINAL, EXTENDED]);

async function createLibraryWithOriginal() {
  const library = await createTestLibrary();
  await importFile(library, formatClippings([ORIGINAL]));
  return library;
}

async function listPhrases({ database }: Library) {
  return (await database.runQuery((handle) => searchPhrases(handle, {}))).results;
}

test("a highlight extended since its import is added beside the unchanged phrase", async () => {
  const library = await createLibraryWithOriginal();
  const phrasesBefore = await listPhrases(library);

  await importFile(library, BOTH_VERSIONS);

  expect(await listPhrases(library)).toMatchObject([{ text: EXTENDED.text }, ...phrasesBefore]);
});

test("an earlier version that is in the library is reported as kept", async () => {
  const plan = await importFile(await createLibraryWithOriginal(), BOTH_VERSIONS);

  expect(plan.skippedEntries).toMatchObject([
    { text: ORIGINAL.text, reason: "earlierVersionKept" },
  ]);
});

test("an entry that the file repeats unchanged is not reported as a kept version", async () => {
  const fileText = formatClippings([ORIGINAL, ORIGINAL]);

  const plan = await importFile(await createLibraryWithOriginal(), fileText);

  expect(plan.skippedEntries).toMatchObject([{ reason: "superseded" }]);
});

test("a deleted earlier version is not imported again", async () => {
  const library = await createLibraryWithOriginal();
  const phraseIds = (await listPhrases(library)).map(({ id }) => id);
  await library.database.runTransaction((handle) => deletePhrases(handle, phraseIds));

  await importFile(library, BOTH_VERSIONS);

  expect(await listPhrases(library)).toMatchObject([{ text: EXTENDED.text }]);
});
