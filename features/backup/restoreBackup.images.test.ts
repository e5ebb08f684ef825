import { getDraft } from "@/database/queries/drafts";
import type { Library } from "@/features/library/types";
import { transferLibrary } from "@/tests/support/backupFiles";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { seedDraft } from "@/tests/support/seedDraft";
import { seedBook, seedSource } from "@/tests/support/seedLibrary";

const COVER = "thumb_book.jpg";

let local: Library;
let remote: Library;

beforeEach(async () => {
  local = await createTestLibrary();
  remote = await createTestLibrary();
});

async function seedCover(library: Library, content: string, updatedAt: number) {
  await seedBook(library, { id: "book", thumbnailPath: COVER, updatedAt });
  await library.imageStore.writeBytes(COVER, Buffer.from(content));
}

const readLocalImages = async () => (await readSnapshot(local)).images;
const getLocalDraft = () => local.database.runQuery(getDraft);

test.each([
  { localTime: 1, backupTime: 2, expected: "backup" },
  { localTime: 2, backupTime: 1, expected: "local" },
])("a changed cover follows the newer, $expected book", async (testCase) => {
  await seedCover(local, "local", testCase.localTime);
  await seedCover(remote, "backup", testCase.backupTime);

  await transferLibrary(remote, local);

  expect(await readLocalImages()).toEqual({ [COVER]: testCase.expected });
});

test("a cover that the newer book no longer has leaves no orphan file", async () => {
  await seedCover(local, "local", 1);
  await seedBook(remote, { id: "book", updatedAt: 2 });

  await transferLibrary(remote, local);

  expect(await readLocalImages()).toEqual({});
});

test("an image that is missing locally is restored, although the local row wins", async () => {
  await seedCover(local, "local", 2);
  await local.imageStore.deleteFile(COVER);
  await seedCover(remote, "backup", 1);

  await transferLibrary(remote, local);

  expect(await readLocalImages()).toEqual({ [COVER]: "backup" });
});

test("an image that is missing from the backup stays, although the backup's row wins", async () => {
  await seedCover(local, "local", 1);
  await seedCover(remote, "backup", 2);
  await remote.imageStore.deleteFile(COVER);

  await transferLibrary(remote, local);

  expect(await readLocalImages()).toEqual({ [COVER]: "local" });
});

test("a backup row cannot overwrite the image of an unrelated local row", async () => {
  await seedCover(local, "local", 1);
  await seedSource(remote, { imagePaths: [COVER] });

  await transferLibrary(remote, local);

  expect(await readLocalImages()).toEqual({ [COVER]: "local" });
});

test("a merge restores the backup's draft and its image when there is no local draft", async () => {
  await seedBook(local);
  const draft = await seedDraft(remote, "backup", "page");

  await transferLibrary(remote, local);

  expect(await getLocalDraft()).toEqual(draft);
  expect(await readLocalImages()).toEqual({ "page.jpg": "backup" });
});

test("a local draft stays in place of the backup's, and the preview says so", async () => {
  const draft = await seedDraft(local, "local", "page");
  await seedDraft(remote, "backup");

  const preview = await transferLibrary(remote, local);

  expect(preview.skipsDraft).toBe(true);
  expect(await getLocalDraft()).toEqual(draft);
  expect(await readLocalImages()).toEqual({ "page.jpg": "local" });
});

test("a draft that was saved after the backup does not return", async () => {
  await seedDraft(remote, "backup", "page");
  await seedSource(local, { id: "page" });

  await transferLibrary(remote, local);

  expect(await getLocalDraft()).toBeNull();
});

test("a local draft that the backup holds as a source moves to its own id and image", async () => {
  await seedDraft(local, "local", "page");
  await seedSource(remote, { id: "page", imagePaths: ["page.jpg"] });
  await remote.imageStore.writeBytes("page.jpg", Buffer.from("backup"));

  await transferLibrary(remote, { ...local, generateId: () => "moved" });

  expect(await getLocalDraft()).toMatchObject({ id: "moved", pages: [{ imagePath: "moved.jpg" }] });
  expect(await readLocalImages()).toEqual({ "moved.jpg": "local", "page.jpg": "backup" });
});
