import { listPhraseItems } from "@/database/queries/phraseItems";
import { getSettings } from "@/database/queries/settings";
import {
  appendTags,
  deleteTag,
  listTags,
  updateTag,
  updateTagOrder,
} from "@/database/queries/tags";
import { TAG_COLORS } from "@/domain/tag/tagColors";
import { saveSettings } from "@/features/library/saveSettings";
import type { Library } from "@/features/library/types";
import { openLibrary } from "@/features/library/openLibrary";
import { ja } from "@/i18n/ja";
import { transferLibrary } from "@/tests/support/backupFiles";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { seedDraft } from "@/tests/support/seedDraft";
import { getTagId, seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

const LIFE = "Life/Values";
const TECH = "Tech/Modern";

// Two separate installations, whose default tags have different ids.
let local: Library;
let remote: Library;

beforeEach(async () => {
  local = await createTestLibrary();
  remote = await createTestLibrary();
});

function addTag({ database, generateId }: Library, name: string) {
  const tag = { id: generateId(), name, color: TAG_COLORS.sand };
  return database.runTransaction((handle) => appendTags(handle, [tag]));
}

async function editLifeTag(library: Library, changes: { name?: string; color?: string }) {
  const tag = { id: await getTagId(library, LIFE), name: LIFE, color: TAG_COLORS.amber };
  await library.database.runTransaction((handle) => updateTag(handle, { ...tag, ...changes }));
}

async function deleteLifeTag(library: Library) {
  const tagId = await getTagId(library, LIFE);
  await library.database.runTransaction((handle) => deleteTag(handle, tagId));
}

async function reverseTags({ database }: Library) {
  const tagIds = (await database.runQuery(listTags)).map((tag) => tag.id).reverse();
  await database.runTransaction((handle) => updateTagOrder(handle, tagIds));
}

function seedTaggedPhrase(library: Library, tagNames: string[], updatedAt: number) {
  return seedPhrase(library, { id: "phrase", text: "Fog lifts.", tagNames, updatedAt });
}

async function listPhraseTagNames() {
  const [phrase] = await local.database.runQuery((handle) => listPhraseItems(handle, ["phrase"]));
  return phrase?.tags.map((tag) => tag.name);
}

describe("an unmodified library", () => {
  test("is replaced, also when it was seeded in Japanese", async () => {
    const library = await openLibrary(createLibraryServices(), ja.tags.defaultNames);
    await deleteLifeTag(remote);

    await transferLibrary(remote, library);

    const expected = await remote.database.runQuery(listTags);
    expect(await library.database.runQuery(listTags)).toEqual(expected);
  });

  test("takes the backup's settings, except a preference chosen on this phone", async () => {
    await saveSettings(remote, { appearance: "dark", language: "en" });
    await saveSettings(local, { language: "ja" });

    await transferLibrary(remote, local);

    const settings = await local.database.runQuery(getSettings);
    expect(settings).toMatchObject({ appearance: "dark", language: "ja" });
  });
});

test.each([
  ["added a tag", () => addTag(local, "Craft")],
  ["renamed a tag", () => editLifeTag(local, { name: "Living" })],
  ["recoloured a tag", () => editLifeTag(local, { color: TAG_COLORS.red })],
  ["reordered the tags", () => reverseTags(local)],
  ["started a draft", () => seedDraft(local, "Unsaved.")],
  ["added a book", () => seedBook(local)],
  ["saved a source", () => seedSource(local)],
])("a user who only %s keeps their tags and settings", async (_description, changeLibrary) => {
  await saveSettings(remote, { appearance: "dark" });
  await changeLibrary();
  const expectedTags = await local.database.runQuery(listTags);
  const expectedSettings = await local.database.runQuery(getSettings);

  await transferLibrary(remote, local);

  expect(await local.database.runQuery(listTags)).toEqual(expectedTags);
  expect(await local.database.runQuery(getSettings)).toEqual(expectedSettings);
});

test("a restored phrase takes the matching local tags, then the tags that are new", async () => {
  await editLifeTag(local, { name: "Living" });
  await addTag(local, "craft");
  await addTag(remote, "Weather");
  await addTag(remote, "Craft");
  await seedTaggedPhrase(remote, [LIFE, "Weather", "Craft"], 1);

  await transferLibrary(remote, local);

  expect(await listPhraseTagNames()).toEqual(["Living", "craft", "Weather"]);
});

test("a phrase that is newer in the backup gains its tags and keeps the local ones", async () => {
  await seedTaggedPhrase(local, [TECH], 1);
  await seedTaggedPhrase(remote, [LIFE], 2);

  await transferLibrary(remote, local);

  expect(await listPhraseTagNames()).toEqual([LIFE, TECH]);
});

test("a phrase that is newer locally does not regain a tag that was taken off it", async () => {
  await seedTaggedPhrase(local, [TECH], 2);
  await seedTaggedPhrase(remote, [LIFE, TECH], 1);

  await transferLibrary(remote, local);

  expect(await listPhraseTagNames()).toEqual([TECH]);
});

test("a deleted tag returns on its phrases, even one that is newer locally", async () => {
  await deleteLifeTag(local);
  await seedTaggedPhrase(local, [], 2);
  await seedTaggedPhrase(remote, [LIFE], 1);

  await transferLibrary(remote, local);

  expect(await listPhraseTagNames()).toEqual([LIFE]);
});
