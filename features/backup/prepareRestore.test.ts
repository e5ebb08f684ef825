import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from "node:fs";

import { MIGRATIONS } from "@/database/migrations";
import { TaskCancelledError } from "@/features/task/taskControl";
import { editBackupFile, prepareBackupFile, writeBackupFile } from "@/tests/support/backupFiles";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { seedDraft } from "@/tests/support/seedDraft";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";
import { createTemporaryDirectory, writeTemporaryFile } from "@/tests/support/temporaryFiles";

import { getRestoreFailure } from "./failureCauses";

async function writeSampleBackup() {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { thumbnailPath: "thumb.jpg" });
  const source = { bookId, imagePaths: ["page.jpg"] };
  await seedPhrase(library, { text: "Low tide.", tagNames: ["Life/Values"], source });
  await seedPhrase(library, { text: "High tide.", source: { kind: "imported" } });
  await seedDraft(library, "Slack water.");
  // The file then ends inside an image, where SQLite has no structure to check.
  await library.imageStore.writeBytes("thumb.jpg", Buffer.alloc(200_000, 1));
  return writeBackupFile(library);
}

async function getFailure(filePath: string) {
  return prepareBackupFile(await createTestLibrary(), filePath).catch(getRestoreFailure);
}

test("the preview counts the backup's contents, and no imported source as a page", async () => {
  const { preview } = await prepareBackupFile(await createTestLibrary(), await writeSampleBackup());

  expect(preview.counts).toEqual({
    phraseCount: 2,
    pageCount: 1,
    bookCount: 1,
    tagCount: 8,
    imageCount: 3,
    missingImageCount: 0,
  });
});

test("a backup that another program left in WAL mode opens, and stays unmodified", async () => {
  const filePath = await writeSampleBackup();
  await editBackupFile(filePath, "PRAGMA journal_mode = WAL");
  const originalBytes = readFileSync(filePath);

  await prepareBackupFile(await createTestLibrary(), filePath);

  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

test("an empty file is refused as empty", async () => {
  expect(await getFailure(writeTemporaryFile("a.keepline", ""))).toBe("empty");
});

test("a text file is refused as foreign", async () => {
  expect(await getFailure(writeTemporaryFile("a.keepline", "Highlight,Note\n"))).toBe("foreign");
});

test("another app's SQLite file is refused as foreign, whatever its user_version", async () => {
  const filePath = writeTemporaryFile("notes.db", "");
  await editBackupFile(filePath, "CREATE TABLE notes (text); PRAGMA user_version = 99");

  expect(await getFailure(filePath)).toBe("foreign");
});

test("a library's own database is refused as foreign", async () => {
  const filePath = writeTemporaryFile("keepline.db", "");
  await createTestLibrary(createLibraryServices(openNodeConnection(filePath)));

  expect(await getFailure(filePath)).toBe("foreign");
});

test("a backup from a newer version is refused as newerFormat", async () => {
  const filePath = await writeSampleBackup();
  await editBackupFile(filePath, `PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  expect(await getFailure(filePath)).toBe("newerFormat");
});

test.each([
  ["all but its header", () => 100],
  ["half of its bytes", (byteCount: number) => byteCount / 2],
  ["its last byte", (byteCount: number) => byteCount - 1],
])("a backup that lost %s is refused as damaged", async (_description, getKeptByteCount) => {
  const filePath = await writeSampleBackup();
  truncateSync(filePath, getKeptByteCount(statSync(filePath).size));

  expect(await getFailure(filePath)).toBe("damaged");
});

test("a backup with overwritten pages is refused as damaged", async () => {
  const filePath = await writeSampleBackup();
  writeFileSync(filePath, readFileSync(filePath).fill(0, 100_000, 200_000));

  expect(await getFailure(filePath)).toBe("damaged");
});

test.each([
  ["a path as an image's name", "UPDATE backup_images SET fileName = '../' || fileName"],
  ["a path as a page image", `UPDATE sources SET imagePaths = '["../SQLite/keepline.db"]'`],
  ["an encoded path as a cover", "UPDATE books SET thumbnailPath = '..%2Fthumb.jpg'"],
  ["a path in the draft", "UPDATE drafts SET pages = json_set(pages, '$[0].imagePath', '/a.jpg')"],
  ["a path as an id", "UPDATE drafts SET id = '../draft'"],
  ["a phrase without its source", "DELETE FROM sources"],
  ["an empty phrase", "PRAGMA ignore_check_constraints = ON; UPDATE phrases SET text = ''"],
  ["an unknown source kind", "UPDATE sources SET kind = 'dictated'"],
  ["an unknown language", "UPDATE settings SET language = 'xx'"],
  ["text as a timestamp", "UPDATE phrases SET createdAt = 'yesterday'"],
  ["a timestamp beyond any date", "UPDATE books SET createdAt = 9e15"],
  ["a blob as text", "UPDATE books SET author = x'00ff'"],
  ["text as an image", "UPDATE backup_images SET bytes = 'JPEG'"],
  ["malformed JSON", "UPDATE sources SET imagePaths = '[broken'"],
  ["an incomplete draft page", "UPDATE drafts SET pages = json_remove(pages, '$[0].ocrStatus')"],
  ["two tags of one name", "UPDATE tags SET name = 'Twin' WHERE sortOrder < 2"],
  ["an invalid tag colour", "UPDATE tags SET color = 'greenish'"],
  ["no settings row", "DELETE FROM settings"],
  ["a missing table", "DROP TABLE backup_images"],
  ["a missing column", "ALTER TABLE phrases DROP COLUMN note"],
  ["no schema version", "PRAGMA user_version = 0"],
])("a backup with %s is refused as damaged", async (_description, script) => {
  const filePath = await writeSampleBackup();
  await editBackupFile(filePath, script);

  expect(await getFailure(filePath)).toBe("damaged");
});

test("cancelling deletes the private copy", async () => {
  const cacheDirectory = createTemporaryDirectory();
  const cancelTask = () => Promise.reject(new TaskCancelledError());
  const library = await createTestLibrary();

  const result = prepareBackupFile(library, await writeSampleBackup(), cacheDirectory, cancelTask);

  await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
  expect(readdirSync(cacheDirectory)).toEqual([]);
});
