import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { createSqlConnection } from "@/services/device/sqlConnection";
import type { BackupFile, BackupStore, PickedFile, SqlConnection } from "@/services/types";

import { assertCompleteCopy } from "./fileErrors";
import { createTemporaryFile, deleteIgnoringErrors, deleteTemporaryFile } from "./temporaryFiles";

function createBackupFile(file: File, connection: SqlConnection): BackupFile {
  let closePromise: Promise<void> | undefined;

  /** expo-sqlite rejects a second close. */
  function closeOnce(): Promise<void> {
    closePromise ??= connection.close();
    return closePromise;
  }

  return {
    connection: { ...connection, close: closeOnce },

    async saveCopy(directory, fileName) {
      await closeOnce();
      return directory.copyFile(fileName, file.uri);
    },

    async dispose() {
      await closeOnce().catch(() => undefined);
      // The directory also holds SQLite's journal files.
      deleteIgnoringErrors(file.parentDirectory);
    },
  };
}

/** The copy is native, so the file's content never enters JavaScript memory. */
async function copyPickedFile(pickedFile: PickedFile, target: File): Promise<void> {
  try {
    await new File(pickedFile.uri).copy(target);
  } finally {
    deleteTemporaryFile(pickedFile.uri);
  }
  // An Android provider reports 0 when it does not know the size.
  if (pickedFile.byteCount > 0) assertCompleteCopy(target, pickedFile.byteCount);
}

async function openBackupFile(pickedFile: PickedFile | null): Promise<BackupFile> {
  const file = createTemporaryFile("backup.db");
  try {
    if (pickedFile) await copyPickedFile(pickedFile, file);
    const database = await openDatabaseAsync(file.name, {}, file.parentDirectory.uri);
    return createBackupFile(file, createSqlConnection(database));
  } catch (error) {
    deleteIgnoringErrors(file.parentDirectory);
    throw error;
  }
}

export const backupStore: BackupStore = {
  createFile: () => openBackupFile(null),
  openCopy: (pickedFile) => openBackupFile(pickedFile),
};
