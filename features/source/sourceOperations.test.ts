import { searchPhrases } from "@/database/queries/searchPhrases";
import { getSource } from "@/database/queries/sources";
import { phrases } from "@/database/schema";
import type { SourceFields } from "@/domain/source/types";
import { createTypedDraft } from "@/features/capture/draftOperations";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { createSourceFromDraft, removeSource, saveSource } from "./sourceOperations";

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

async function createSource(fields: Partial<SourceFields> = {}) {
  return createSourceFromDraft(library, {
    ...(await createTypedDraft(library, {})),
    text: "Low tide.",
    ...fields,
  });
}

function saveText(sourceId: string, text: string) {
  return saveSource(library, { sourceId, text, bookId: null, pageLabel: "", comment: "" });
}

function listPhraseRows() {
  return library.database.runQuery((handle) =>
    handle.select().from(phrases).orderBy(phrases.createdAt),
  );
}

async function seedBookWithSources(sourceCount: number, kind: "typed" | "imported" = "typed") {
  const bookId = await seedBook(library);
  for (let index = 0; index < sourceCount; index += 1) await seedSource(library, { bookId, kind });
  return bookId;
}

test("a typed source is stored sanitized, with no image and ocrStatus none", async () => {
  const { sourceId } = await createSource({ text: " Low\0 tide.\r\n", pageLabel: " " });

  expect(await library.database.runQuery((handle) => getSource(handle, sourceId))).toMatchObject({
    kind: "typed",
    text: "Low tide.",
    pageLabel: null,
    imagePaths: [],
    ocrStatus: "none",
  });
});

test("editing the text re-anchors each phrase on its own", async () => {
  const sourceId = await seedSource(library, { text: "Low tide. A heron." });
  await seedPhrase(library, { sourceId, text: "Low tide." });
  await seedPhrase(library, { sourceId, text: "A heron." });

  await saveText(sourceId, "𠮷 A heron.");

  expect(await listPhraseRows()).toMatchObject([
    { rangeValid: false },
    { rangeValid: true, start: 3, end: 11 },
  ]);
});

test("re-anchoring leaves the phrase's updatedAt alone", async () => {
  const sourceId = await seedSource(library, { text: "A heron." });
  await seedPhrase(library, { sourceId, text: "A heron.", updatedAt: 5 });

  await saveText(sourceId, "Look. A heron.");

  expect(await listPhraseRows()).toMatchObject([{ updatedAt: 5 }]);
});

test("editing the text updates what source search matches", async () => {
  const sourceId = await seedSource(library, { text: "A heron." });
  await seedPhrase(library, { sourceId, text: "A heron." });

  await saveText(sourceId, "A heron. A curlew.");

  const { results } = await library.database.runQuery((handle) =>
    searchPhrases(handle, { query: "curlew", includesSourceText: true }),
  );
  expect(results).toHaveLength(1);
});

test.each([
  ["A heron.", "imported"],
  ["A heron. It had stood there since dawn.", "typed"],
])("saving an imported source with the text %j leaves it %s", async (text, expectedKind) => {
  const sourceId = await seedSource(library, { kind: "imported", text: "A heron." });

  await saveText(sourceId, text);

  const source = await library.database.runQuery((handle) => getSource(handle, sourceId));
  expect(source?.kind).toBe(expectedKind);
});

test("removeSource deletes its phrases and all its images", async () => {
  const sourceId = await seedSource(library, {
    text: "A heron.",
    imagePaths: ["a.jpg", "a_2.jpg"],
  });
  await seedPhrase(library, { sourceId, text: "A heron." });

  await removeSource(library, sourceId);

  expect(await listPhraseRows()).toEqual([]);
  expect(await library.imageStore.listFileNames()).toEqual([]);
});

test("only the first source brings the copyright notice", async () => {
  expect([await createSource(), await createSource()]).toMatchObject([
    { copyrightNotice: "firstSource" },
    { copyrightNotice: null },
  ]);
});

test("only a book's 101st source brings the notice again", async () => {
  await createSource();
  const bookId = await seedBookWithSources(99);

  const savedSources = [
    await createSource({ bookId }),
    await createSource({ bookId }),
    await createSource({ bookId }),
  ];

  expect(savedSources.map((source) => source.copyrightNotice)).toEqual([null, "largeBook", null]);
});

test("imported sources do not count towards the notice", async () => {
  await createSource();
  const bookId = await seedBookWithSources(101, "imported");

  expect((await createSource({ bookId })).copyrightNotice).toBeNull();
});
