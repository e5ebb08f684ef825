import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";

import { createSqlConnection } from "@/services/device/sqlConnection";
import type { BackupFile, BackupStore, PickedFile } from "@/services/types";

/** Without this, expo-sqlite shares one connection among all in-memory databases. */
const OPEN_OPTIONS = { useNewConnection: true };

function createBackupFile(database: SQLiteDatabase): BackupFile {
  // In a browser, a second close throws an uncaught error in expo-sqlite's worker.
  let closePromise: Promise<void> | undefined;
  const closeOnce = (): Promise<void> => (closePromise ??= database.closeAsync());

  return {
    connection: { ...createSqlConnection(database), close: closeOnce },
    async saveCopy(directory, fileName) {
      const bytes = await database.serializeAsync();
      await closeOnce();
      return directory.copyFile(fileName, URL.createObjectURL(new Blob([bytes.slice()])));
    },
    dispose: closeOnce,
  };
}

async function createFile(): Promise<BackupFile> {
  return createBackupFile(await openDatabaseAsync(":memory:", OPEN_OPTIONS));
}

/** In a browser, a deserialised database overruns its buffer when it grows, so it is copied. */
async function openCopy(pickedFile: PickedFile): Promise<BackupFile> {
  // The copy of an empty file would get a header, and so would not be reported as empty.
  if (pickedFile.byteCount === 0) return createFile();
  const sourceDatabase = await deserializeDatabaseAsync(await pickedFile.readBytes(), OPEN_OPTIONS);
  const destDatabase = await openDatabaseAsync(":memory:", OPEN_OPTIONS);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } catch {
    // As on a phone, a damaged file opens and its first query reports the cause.
    await destDatabase.closeAsync();
    return createBackupFile(sourceDatabase);
  }
  await sourceDatabase.closeAsync();
  return createBackupFile(destDatabase);
}

export const backupStore: BackupStore = { createFile, openCopy };
