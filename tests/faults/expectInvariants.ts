import { normalizeSearchText } from "@/domain/search/normalizeSearchText";

import type { DeviceState, Tables } from "./deviceState";

function expectRangesToMatchAnchors({ phrases, sources }: Tables) {
  const validPhrases = phrases.filter((phrase) => phrase.rangeValid);
  const rangeTexts = validPhrases.map(({ sourceId, start, end }) =>
    sources.find((source) => source.id === sourceId)?.text.slice(start, end),
  );
  expect(rangeTexts).toEqual(validPhrases.map((phrase) => phrase.anchorText));
}

function expectCurrentSearchTexts({ phrases, sources, sourceSearchTexts }: Tables) {
  expect(phrases.map((phrase) => phrase.searchText)).toEqual(
    phrases.map((phrase) => normalizeSearchText(phrase.text)),
  );
  expect(sourceSearchTexts).toEqual(
    sources.map(({ id, text }) => ({ sourceId: id, searchText: normalizeSearchText(text) })),
  );
}

function expectCurrentPhraseCounts({ bookPhraseCounts, books, phrases, sources }: Tables) {
  const phraseBookIds = phrases.map(
    ({ sourceId }) => sources.find((source) => source.id === sourceId)?.bookId,
  );
  for (const { id } of books) {
    const storedCount = bookPhraseCounts.find(({ bookId }) => bookId === id)?.phraseCount ?? 0;
    expect(storedCount).toBe(phraseBookIds.filter((bookId) => bookId === id).length);
  }
}

function expectNoDanglingIds({ books, phraseTags, phrases, sources, tags }: Tables) {
  const storedIds = new Set([...books, ...sources, ...phrases, ...tags].map((row) => row.id));
  const referencedIds = [
    ...sources.flatMap((source) => source.bookId ?? []),
    ...phrases.map((phrase) => phrase.sourceId),
    ...phraseTags.flatMap(({ phraseId, tagId }) => [phraseId, tagId]),
  ];
  expect(referencedIds.filter((id) => !storedIds.has(id))).toEqual([]);
}

/** Lists the references itself, because the app's query for them is under test. */
function expectNoMissingOrOrphanFiles({ tables, images }: DeviceState) {
  const referencedFileNames = [
    ...tables.books.flatMap((book) => book.thumbnailPath ?? []),
    ...tables.sources.flatMap((source) => source.imagePaths),
    ...tables.drafts.flatMap((draft) => draft.pages.map((page) => page.imagePath)),
  ];
  expect(Object.keys(images).sort()).toEqual(referencedFileNames.sort());
}

/** What holds after every restart, whatever preceded it. */
export function expectInvariants(state: DeviceState) {
  expectRangesToMatchAnchors(state.tables);
  expectCurrentSearchTexts(state.tables);
  expectCurrentPhraseCounts(state.tables);
  expectNoDanglingIds(state.tables);
  expectNoMissingOrOrphanFiles(state);
}
