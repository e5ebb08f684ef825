import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { getTagId, seedBook, seedPhrase } from "@/tests/support/seedLibrary";

import { PAGE_SIZE, searchPhrases, type PhraseCursor, type PhraseFilter } from "./searchPhrases";

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

function getPage(filter: PhraseFilter, cursor?: PhraseCursor | null) {
  return library.database.runQuery((handle) => searchPhrases(handle, filter, cursor));
}

async function searchTexts(filter: PhraseFilter) {
  return (await getPage(filter)).results.map((result) => result.text);
}

test("phrases come newest first", async () => {
  await seedPhrase(library, { text: "older" });
  await seedPhrase(library, { text: "newer" });

  expect(await searchTexts({})).toEqual(["newer", "older"]);
});

test.each(["%", "_", "*", "?", "[", "]", "[a-z]", '"', "'", "\\", "雨", "𠮷"])(
  "the query %s matches only itself",
  async (query) => {
    await seedPhrase(library, { text: `before${query}after` });
    await seedPhrase(library, { text: "before and after" });

    expect(await searchTexts({ query })).toEqual([`before${query}after`]);
  },
);

test("the query is normalised like the stored text", async () => {
  await seedPhrase(library, { text: "窓ガラスの雨" });

  expect(await searchTexts({ query: "ｶﾞﾗｽ" })).toEqual(["窓ガラスの雨"]);
});

test.each([
  [false, []],
  [true, ["Low tide."]],
])(
  "with includesSourceText=%s a word of the source finds %j",
  async (includesSourceText, expectedTexts) => {
    await seedPhrase(library, { text: "Low tide.", source: { text: "Low tide. A heron waited." } });

    expect(await searchTexts({ query: "heron", includesSourceText })).toEqual(expectedTexts);
  },
);

test("matchedSourceText is set only for a phrase whose own text does not match", async () => {
  await seedPhrase(library, { text: "Low tide.", source: { text: "Low tide. A heron waited." } });
  await seedPhrase(library, { text: "The heron left." });

  const { results } = await getPage({ query: "heron", includesSourceText: true });

  expect(results.map((result) => result.matchedSourceText)).toEqual([
    null,
    "Low tide. A heron waited.",
  ]);
});

test("a source match still needs every selected tag", async () => {
  const source = { text: "Tagged. Untagged. Heron." };
  await seedPhrase(library, { text: "Tagged.", source, tagNames: ["Life/Values"] });
  await seedPhrase(library, { text: "Untagged.", source });
  const tagIds = [await getTagId(library, "Life/Values")];

  expect(await searchTexts({ query: "heron", includesSourceText: true, tagIds })).toEqual([
    "Tagged.",
  ]);
});

test("bookId limits the results to that book", async () => {
  const bookId = await seedBook(library);
  await seedPhrase(library, { text: "inside", source: { bookId } });
  await seedPhrase(library, { text: "outside" });

  expect(await searchTexts({ bookId })).toEqual(["inside"]);
});

test("pages neither skip nor repeat phrases that share a createdAt", async () => {
  const phraseIds = [];
  for (let index = 0; index < PAGE_SIZE + 5; index += 1)
    phraseIds.push(await seedPhrase(library, { text: "same", createdAt: 1 }));

  const firstPage = await getPage({});
  const secondPage = await getPage({}, firstPage.nextCursor);

  expect([...firstPage.results, ...secondPage.results].map(({ id }) => id).sort()).toEqual(
    phraseIds.sort(),
  );
  expect(secondPage.nextCursor).toBeNull();
});
