import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { PickedFile } from "@/services/types";
import {
  createExternalDirectory,
  listFilesRecursively,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { backupStore } from "./backupStore";
import { createOutputDirectory } from "./outputDirectory";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** Like SQLite in WAL mode, it completes its file only on closing. A second close rejects. */
async function openFakeDatabase(name: string, _options: unknown, directoryUri = "") {
  const directory = new Directory(directoryUri);
  const journal = writeTextFile(directory, `${name}-wal`, "+journal");
  async function closeAsync() {
    new File(directory, name).write(await journal.text(), { append: true });
    journal.delete();
  }
  return { closeAsync } as SQLiteDatabase;
}

function createPickedFile(directory: Directory): PickedFile {
  const { uri, size } = writeTextFile(directory, "picked.db", "rows");
  return { uri, byteCount: size, readBytes: jest.fn() };
}

function createAndroidDocument() {
  return createPickedFile(createExternalDirectory("content://provider/document/"));
}

beforeEach(() => {
  resetDeviceFileSystem();
  jest.mocked(openDatabaseAsync).mockImplementation(openFakeDatabase);
});

test("saveCopy closes the database before it copies the file", async () => {
  const directory = createExternalDirectory();
  const backupFile = await backupStore.createFile();

  const fileName = await backupFile.saveCopy(createOutputDirectory(directory), "library.db");

  expect(await new File(directory, fileName).text()).toBe("+journal");
});

test("saveCopy accepts a connection that the caller has closed", async () => {
  const outputDirectory = createOutputDirectory(createExternalDirectory());
  const backupFile = await backupStore.createFile();
  await backupFile.connection.close();

  expect(await backupFile.saveCopy(outputDirectory, "library.db")).toBe("library.db");
});

test("dispose after saveCopy empties the cache", async () => {
  const backupFile = await backupStore.createFile();
  await backupFile.saveCopy(createOutputDirectory(createExternalDirectory()), "library.db");

  await backupFile.dispose();

  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("openCopy opens the picked content without reading it into memory", async () => {
  const pickedFile = createAndroidDocument();

  await backupStore.openCopy(pickedFile);

  const [name, , directoryUri] = jest.mocked(openDatabaseAsync).mock.lastCall ?? [];
  expect(await new File(`${directoryUri}/${name}`).text()).toBe("rows");
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

test("the user's document is unchanged after openCopy and dispose", async () => {
  const pickedFile = createAndroidDocument();

  const backupFile = await backupStore.openCopy(pickedFile);
  await backupFile.dispose();

  expect(await new File(pickedFile.uri).text()).toBe("rows");
});

test("the iOS picker's private copy is gone after openCopy and dispose", async () => {
  const backupFile = await backupStore.openCopy(createPickedFile(Paths.cache));

  await backupFile.dispose();

  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("openCopy rejects an incomplete copy and deletes it", async () => {
  const pickedFile = { ...createAndroidDocument(), byteCount: 100 };

  await expect(backupStore.openCopy(pickedFile)).rejects.toThrow("Incomplete copy");

  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});
