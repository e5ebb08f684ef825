import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { seedBook, seedSource } from "@/tests/support/seedLibrary";

import { insertPhrases } from "./phrases";
import { linkTags } from "./phraseTags";
import { searchPhrases, type PhraseCursor, type PhraseFilter } from "./searchPhrases";
import { appendTags } from "./tags";

// With more phrases than LOOKAHEAD_COUNT, early pages use the lookahead and late ones do not.
const INDEXES = Array.from({ length: 1_500 }, (_, index) => index);

const isFromHarbourSource = (index: number) => index % 2 === 0;
const hasSeaTag = (index: number) => index % 3 === 0;
const hasNightTag = (index: number) => index % 5 < 2;
const mentionsLantern = (index: number) => index % 7 === 0;

/** Newest first. */
function listPhraseIds(predicate: (index: number) => boolean) {
  return INDEXES.filter(predicate).map(formatPhraseId).reverse();
}

function formatPhraseId(index: number) {
  return String(index).padStart(4, "0");
}

let library: TestLibrary;

beforeAll(async () => {
  library = await createTestLibrary();
  const bookId = await seedBook(library, { id: "book" });
  const harbourSourceId = await seedSource(library, { bookId, text: "The harbour was still." });
  const otherSourceId = await seedSource(library);
  const rows = INDEXES.map((index) => {
    const text = `${mentionsLantern(index) ? "Lantern" : "Rope"} ${index}.`;
    const sourceId = isFromHarbourSource(index) ? harbourSourceId : otherSourceId;
    const anchor = { start: 0, end: 1, anchorText: text, rangeValid: false };
    const createdAt = Math.floor(index / 70);
    return { id: formatPhraseId(index), sourceId, text, ...anchor, createdAt, updatedAt: 0 };
  });
  await library.database.runTransaction(async (handle) => {
    await insertPhrases(handle, rows);
    await appendTags(handle, [
      { id: "sea", name: "Sea", color: "#2F86D6" },
      { id: "night", name: "Night", color: "#5F7184" },
    ]);
    await linkTags(handle, listPhraseIds(hasSeaTag), ["sea"]);
    await linkTags(handle, listPhraseIds(hasNightTag), ["night"]);
  });
});

async function readAllPages(filter: PhraseFilter, cursor?: PhraseCursor): Promise<string[]> {
  const page = await library.database.runQuery((handle) => searchPhrases(handle, filter, cursor));
  const laterIds = page.nextCursor ? await readAllPages(filter, page.nextCursor) : [];
  return [...page.results.map(({ id }) => id), ...laterIds];
}

test.each<[PhraseFilter, (index: number) => boolean]>([
  [{}, () => true],
  [{ query: "lantern" }, mentionsLantern],
  [{ query: "99." }, (index) => index % 100 === 99],
  [{ query: "harbour", includesSourceText: true }, isFromHarbourSource],
  [{ tagIds: ["sea", "night"] }, (index) => hasSeaTag(index) && hasNightTag(index)],
  [{ bookId: "book", tagIds: ["sea"] }, (index) => isFromHarbourSource(index) && hasSeaTag(index)],
])("the pages of %j hold every match once, newest first", async (filter, isExpected) => {
  expect(await readAllPages(filter)).toEqual(listPhraseIds(isExpected));
});
