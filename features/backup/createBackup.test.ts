import { readdirSync, readFileSync } from "node:fs";

import { ID_BATCH_SIZE } from "@/database/backup/transfer";
import { insertBooks, listBooks } from "@/database/queries/books";
import { getSettings } from "@/database/queries/settings";
import { TaskCancelledError, type ReportProgress } from "@/features/task/taskControl";
import { cloneLibrary, writeBackupFile } from "@/tests/support/backupFiles";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { createNodeBackupStore, createOutputDirectory } from "@/tests/support/nodeFiles";
import { seedPhrase, seedSource } from "@/tests/support/seedLibrary";
import { createTemporaryDirectory } from "@/tests/support/temporaryFiles";

import { createBackup } from "./createBackup";
import { getBackupFailure } from "./failureCauses";

afterEach(() => jest.restoreAllMocks());

async function setUpBackup() {
  const library = await createTestLibrary();
  await seedPhrase(library, { text: "Low tide.", source: { imagePaths: ["a.jpg", "a_2.jpg"] } });
  const cacheDirectory = createTemporaryDirectory();
  const outputDirectory = createTemporaryDirectory();
  const backupStore = createNodeBackupStore(cacheDirectory);
  const directory = createOutputDirectory(outputDirectory);
  const runBackup = (reportProgress: ReportProgress = jest.fn()) =>
    createBackup(library, { backupStore, directory }, reportProgress);
  return { library, backupStore, directory, cacheDirectory, outputDirectory, runBackup };
}

test("the file is named after the local date", async () => {
  const { outputDirectory, runBackup } = await setUpBackup();
  jest.spyOn(Date, "now").mockReturnValue(new Date(2027, 0, 9, 0, 30).getTime());

  await runBackup();

  expect(readdirSync(outputDirectory)).toEqual(["Keepline 2027-01-09.keepline"]);
});

test("the file is not in WAL mode, so it is complete without side files", async () => {
  const header = readFileSync(await writeBackupFile(await createTestLibrary()));

  // SQLite's write and read versions: 1 for a rollback journal, 2 for WAL.
  expect([header[18], header[19]]).toEqual([1, 1]);
});

test("the temporary file is deleted", async () => {
  const { cacheDirectory, runBackup } = await setUpBackup();

  await runBackup();

  expect(readdirSync(cacheDirectory)).toEqual([]);
});

test("a table of several batches is backed up and restored whole", async () => {
  const library = await createTestLibrary();
  const books = Array.from({ length: ID_BATCH_SIZE + 1 }, (_item, index) => ({
    id: library.generateId(),
    title: `Volume ${index}`,
    createdAt: index,
    updatedAt: index,
  }));
  await library.database.runTransaction((handle) => insertBooks(handle, books));

  const restored = await cloneLibrary(library);

  expect(await restored.database.runQuery(listBooks)).toHaveLength(books.length);
});

test("an image that is missing on disk is counted, and the rest are saved", async () => {
  const { library, runBackup } = await setUpBackup();
  await library.imageStore.deleteFile("a.jpg");

  const { counts } = await runBackup();

  expect(counts).toMatchObject({ imageCount: 1, missingImageCount: 1 });
});

test("an empty image file counts as missing", async () => {
  const { library, runBackup } = await setUpBackup();
  await library.imageStore.writeBytes("a.jpg", new Uint8Array());

  expect((await runBackup()).counts.missingImageCount).toBe(1);
});

test("an image that exists but cannot be read fails the backup", async () => {
  const { library, runBackup } = await setUpBackup();
  jest.spyOn(library.imageStore, "readBytes").mockRejectedValue(new Error("EIO"));

  expect(await runBackup().catch(getBackupFailure)).toBe("unknown");
});

test("a file that fails verification is not saved", async () => {
  const { library, outputDirectory, runBackup } = await setUpBackup();
  await seedSource(library, { imagePaths: ["not-an-image.txt"] });

  await expect(runBackup()).rejects.toMatchObject({ reason: "damaged" });

  expect(readdirSync(outputDirectory)).toEqual([]);
});

test.each([0, 0.5, 0.9])("cancelling past progress=%d leaves no file", async (cancelProgress) => {
  const { cacheDirectory, outputDirectory, runBackup } = await setUpBackup();

  const backup = runBackup(async (progress) => {
    if (progress > cancelProgress) throw new TaskCancelledError();
  });

  await expect(backup).rejects.toBeInstanceOf(TaskCancelledError);
  expect([...readdirSync(cacheDirectory), ...readdirSync(outputDirectory)]).toEqual([]);
});

test("a temporary file that cannot grow is reported as full storage", async () => {
  const { library, backupStore, runBackup } = await setUpBackup();
  await library.imageStore.writeBytes("a.jpg", new Uint8Array(1_000_000));
  const file = await backupStore.createFile();
  await file.connection.executeScript("PRAGMA max_page_count = 40");
  jest.spyOn(backupStore, "createFile").mockResolvedValue(file);

  expect(await runBackup().catch(getBackupFailure)).toBe("storageFull");
});

test.each([
  ["ENOSPC (No space left on device)", "storageFull"],
  ["EACCES (Permission denied)", "unwritable"],
])("the output directory's error %s is reported as %s", async (message, expectedCause) => {
  const { directory, runBackup } = await setUpBackup();
  jest.spyOn(directory, "copyFile").mockRejectedValue(new Error(message));

  expect(await runBackup().catch(getBackupFailure)).toBe(expectedCause);
});

test("a backup that was not saved leaves lastBackupAt unchanged", async () => {
  const { library, directory, runBackup } = await setUpBackup();
  jest.spyOn(directory, "copyFile").mockRejectedValue(new Error("EACCES"));

  await expect(runBackup()).rejects.toThrow("EACCES");

  expect((await library.database.runQuery(getSettings)).lastBackupAt).toBeNull();
});
