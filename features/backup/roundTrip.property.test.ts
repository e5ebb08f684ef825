import fc from "fast-check";

import { listReferencedFileNames } from "@/database/queries/imageReferences";
import { appendTags, deleteTag, listTags } from "@/database/queries/tags";
import { getPageImageFileName, getThumbnailFileName } from "@/domain/imageFileNames";
import { APPEARANCES, LANGUAGE_PREFERENCES } from "@/domain/settings/types";
import { SOURCE_KINDS } from "@/domain/source/types";
import { TAG_COLORS } from "@/domain/tag/tagColors";
import { sanitizeText } from "@/domain/text/sanitizeText";
import { saveSettings } from "@/features/library/saveSettings";
import { cloneLibrary, restoreBackupFile, writeBackupFile } from "@/tests/support/backupFiles";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { seedDraft } from "@/tests/support/seedDraft";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 25 };

const text = fc.oneof(
  fc.string({ unit: "binary", minLength: 1 }).map(sanitizeText).filter(Boolean),
  // Text that SQL or JSON could mistake for another type.
  fc.constantFrom("007", "1e3", "null", '["a"]', "\\u0041", "'; --", "雨の\n港"),
);
const timestamp = fc.integer({ min: 0, max: 2 ** 42 });
const image = fc.uint8Array({ minLength: 1, maxLength: 64 });

const phraseModel = fc.record({
  text,
  note: fc.option(text),
  rangeValid: fc.boolean(),
  lastReviewedAt: fc.option(timestamp),
  updatedAt: timestamp,
  tagCount: fc.nat(3),
});
const sourceModel = fc.record({
  kind: fc.constantFrom(...SOURCE_KINDS),
  comment: fc.option(text),
  updatedAt: timestamp,
  bookIndex: fc.nat(3),
  images: fc.array(image, { maxLength: 2 }),
  phrases: fc.array(phraseModel, { maxLength: 3 }),
});
const bookModel = fc.record({
  title: text,
  author: fc.option(text),
  updatedAt: timestamp,
  cover: fc.option(image, { freq: 2 }),
});
const libraryModel = fc.record({
  books: fc.array(bookModel, { maxLength: 3 }),
  sources: fc.array(sourceModel, { maxLength: 4 }),
  deletedTagCount: fc.nat(8),
  newTagNames: fc.shuffledSubarray(["Craft", "語彙", "100%"]),
  draftText: fc.option(text, { freq: 2 }),
  settings: fc.record({
    appearance: fc.constantFrom(...APPEARANCES),
    language: fc.constantFrom(...LANGUAGE_PREFERENCES),
  }),
});

type LibraryModel = typeof libraryModel extends fc.Arbitrary<infer Model> ? Model : never;

/** Ids come from positions, so two generated libraries hold different versions of the same rows. */
async function buildLibrary(model: LibraryModel) {
  const library = await createTestLibrary();
  const tags = await library.database.runTransaction(async (handle) => {
    const defaultTags = await listTags(handle);
    for (const tag of defaultTags.slice(0, model.deletedTagCount)) await deleteTag(handle, tag.id);
    for (const name of model.newTagNames) {
      await appendTags(handle, [{ id: library.generateId(), name, color: TAG_COLORS.sand }]);
    }
    return listTags(handle);
  });

  for (const [index, { cover, ...fields }] of model.books.entries()) {
    const id = `book-${index}`;
    await seedBook(library, { id, ...fields, thumbnailPath: cover && getThumbnailFileName(id) });
    if (cover) await library.imageStore.writeBytes(getThumbnailFileName(id), cover);
  }

  for (const [index, { bookIndex, images, phrases, ...fields }] of model.sources.entries()) {
    const sourceId = `source-${index}`;
    await seedSource(library, {
      ...fields,
      id: sourceId,
      bookId: bookIndex < model.books.length ? `book-${bookIndex}` : null,
      imagePaths: images.map((_bytes, pageIndex) => getPageImageFileName(sourceId, pageIndex)),
      text: phrases.map((phrase) => phrase.text).join(" "),
    });
    for (const [pageIndex, bytes] of images.entries()) {
      await library.imageStore.writeBytes(getPageImageFileName(sourceId, pageIndex), bytes);
    }
    for (const [phraseIndex, { tagCount, ...phrase }] of phrases.entries()) {
      const tagNames = tags.slice(tags.length - tagCount).map((tag) => tag.name);
      await seedPhrase(library, {
        ...phrase,
        id: `${sourceId}-${phraseIndex}`,
        sourceId,
        tagNames,
      });
    }
  }

  if (model.draftText) await seedDraft(library, model.draftText, `source-${model.sources.length}`);
  await saveSettings(library, { ...model.settings, lastBookId: model.books[0] && "book-0" });
  return library;
}

async function mergeLibraries(localModel: LibraryModel, backupModel: LibraryModel) {
  const library = await buildLibrary(localModel);
  const filePath = await writeBackupFile(await buildLibrary(backupModel));
  await restoreBackupFile(library, filePath);
  return { library, filePath };
}

test("a backup restored into an empty app equals the original, images included", async () => {
  const property = fc.asyncProperty(libraryModel, async (model) => {
    const original = await buildLibrary(model);

    const restored = await cloneLibrary(original);

    expect(await readSnapshot(restored)).toEqual(await readSnapshot(original));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("restoring a backup a second time changes nothing", async () => {
  const property = fc.asyncProperty(libraryModel, libraryModel, async (...models) => {
    const { library, filePath } = await mergeLibraries(...models);
    const expected = await readSnapshot(library);

    await restoreBackupFile(library, filePath);

    expect(await readSnapshot(library)).toEqual(expected);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test("a merge leaves no missing image and no orphan", async () => {
  const property = fc.asyncProperty(libraryModel, libraryModel, async (...models) => {
    const { library } = await mergeLibraries(...models);

    const referencedFileNames = await library.database.runQuery(listReferencedFileNames);
    expect(await library.imageStore.listFileNames()).toEqual(referencedFileNames.sort());
  });
  await fc.assert(property, RUN_OPTIONS);
});
