import { listPhraseItems } from "@/database/queries/phraseItems";
import { searchPhrases } from "@/database/queries/searchPhrases";
import { getSource } from "@/database/queries/sources";
import { phrases } from "@/database/schema";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { getTagId, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { createPhrase, removePhrases, savePhraseTags, savePhraseText } from "./phraseOperations";

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function getPhrase(phraseId: string) {
  return (await library.database.runQuery((handle) => listPhraseItems(handle, [phraseId])))[0];
}

async function getTagNames(phraseId: string) {
  return (await getPhrase(phraseId))?.tags.map((tag) => tag.name);
}

test("createPhrase stores the trimmed substring with its offsets", async () => {
  const sourceId = await seedSource(library, { text: "The low tide came." });

  const phraseId = await createPhrase(library, {
    sourceId,
    range: { start: 3, end: 13 },
    tagIds: [],
  });

  expect(await getPhrase(phraseId)).toMatchObject({
    text: "low tide",
    start: 4,
    end: 12,
    rangeValid: true,
    tags: [],
  });
});

test("createPhrase refuses an empty range", async () => {
  const sourceId = await seedSource(library);

  await expect(
    createPhrase(library, { sourceId, range: { start: 2, end: 2 }, tagIds: [] }),
  ).rejects.toThrow("start=2, end=2");
});

test("a phrase has a repeated tag only once", async () => {
  const tagId = await getTagId(library, "Life/Values");
  const phraseId = await seedPhrase(library, { text: "tide", tagNames: ["Life/Values"] });

  await savePhraseTags(library, { phraseIds: [phraseId], tagIds: [tagId, tagId] });

  expect(await getTagNames(phraseId)).toEqual(["Life/Values"]);
});

test("tagging several phrases removes a shared tag but keeps one that only some have", async () => {
  const firstId = await seedPhrase(library, {
    text: "first",
    tagNames: ["Life/Values", "Tech/Modern"],
  });
  const secondId = await seedPhrase(library, { text: "second", tagNames: ["Life/Values"] });

  await savePhraseTags(library, { phraseIds: [firstId, secondId], tagIds: [] });

  expect([await getTagNames(firstId), await getTagNames(secondId)]).toEqual([["Tech/Modern"], []]);
});

test("saving the same tags leaves updatedAt alone", async () => {
  const phraseId = await seedPhrase(library, {
    text: "tide",
    tagNames: ["Life/Values"],
    updatedAt: 5,
  });

  await savePhraseTags(library, {
    phraseIds: [phraseId],
    tagIds: [await getTagId(library, "Life/Values")],
  });

  expect(await library.database.runQuery((handle) => handle.select().from(phrases))).toMatchObject([
    { updatedAt: 5 },
  ]);
});

test("savePhraseText makes the new text searchable", async () => {
  const phraseId = await seedPhrase(library, { text: "low tlde" });

  await savePhraseText(library, { phraseId, text: "low tide" });

  const { results } = await library.database.runQuery((handle) =>
    searchPhrases(handle, { query: "tide" }),
  );
  expect(results).toMatchObject([{ id: phraseId }]);
});

test.each([
  { kind: "imported", removedCount: 2, isSourceKept: false },
  { kind: "imported", removedCount: 1, isSourceKept: true },
  { kind: "typed", removedCount: 2, isSourceKept: true },
] as const)(
  "removing $removedCount of 2 phrases from a $kind source: isSourceKept=$isSourceKept",
  async ({ kind, removedCount, isSourceKept }) => {
    const sourceId = await seedSource(library, { kind, text: "low tide" });
    const phraseIds = [
      await seedPhrase(library, { sourceId, text: "low" }),
      await seedPhrase(library, { sourceId, text: "tide" }),
    ];

    await removePhrases(library, phraseIds.slice(0, removedCount));

    const source = await library.database.runQuery((handle) => getSource(handle, sourceId));
    expect(source !== null).toBe(isSourceKept);
  },
);
