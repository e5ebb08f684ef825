import { randomUUID } from "node:crypto";
import { constants, statSync } from "node:fs";
import { copyFile, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { BackupFile, BackupStore, OutputDirectory, PickedFile } from "@/services/types";

import { openNodeConnection } from "./openNodeConnection";

// The file services on Node's file system, for tests and benchmarks. Here a URI is a file path.

/** Without COPYFILE_EXCL, Node truncates the new file, and ext4 then flushes it on close. */
function copyToNewFile(filePath: string, copyPath: string): Promise<void> {
  return copyFile(filePath, copyPath, constants.COPYFILE_EXCL);
}

export function createPickedFile(filePath: string): PickedFile {
  return {
    uri: filePath,
    byteCount: statSync(filePath).size,
    readBytes: () => readFile(filePath),
  };
}

export function createOutputDirectory(directoryPath: string): OutputDirectory {
  return {
    async writeText(fileName, text) {
      await writeFile(path.join(directoryPath, fileName), text);
      return fileName;
    },
    async copyFile(fileName, temporaryUri) {
      await copyToNewFile(temporaryUri, path.join(directoryPath, fileName));
      return fileName;
    },
  };
}

function openBackupFile(filePath: string): BackupFile {
  const connection = openNodeConnection(filePath);
  return {
    connection,
    async saveCopy(directory, fileName) {
      await connection.close();
      return directory.copyFile(fileName, filePath);
    },
    async dispose() {
      await connection.close();
      await rm(filePath, { force: true });
    },
  };
}

export function createNodeBackupStore(cacheDirectory: string): BackupStore {
  return {
    createFile: async () => openBackupFile(path.join(cacheDirectory, randomUUID())),
    async openCopy(pickedFile) {
      const copyPath = path.join(cacheDirectory, randomUUID());
      await copyToNewFile(pickedFile.uri, copyPath);
      return openBackupFile(copyPath);
    },
  };
}
