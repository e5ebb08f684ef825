import path from "node:path";

import { createBackup } from "@/features/backup/createBackup";
import { prepareRestore } from "@/features/backup/prepareRestore";
import { restoreBackup } from "@/features/backup/restoreBackup";
import type { Library } from "@/features/library/types";

import { createTestLibrary } from "./createTestLibrary";
import { ignoreProgress } from "./importFiles";
import { createNodeBackupStore, createOutputDirectory, createPickedFile } from "./nodeFiles";
import { openNodeConnection } from "./openNodeConnection";
import { createTemporaryDirectory } from "./temporaryFiles";

/** Backs up `library` and returns the file's path. */
export async function writeBackupFile(library: Library) {
  const outputDirectory = createTemporaryDirectory();
  const backupStore = createNodeBackupStore(createTemporaryDirectory());
  const directory = createOutputDirectory(outputDirectory);
  const { fileName } = await createBackup(library, { backupStore, directory }, ignoreProgress);
  return path.join(outputDirectory, fileName);
}

/** Changes a backup file as another program would. */
export async function editBackupFile(filePath: string, script: string) {
  const connection = openNodeConnection(filePath);
  await connection.executeScript(script);
  await connection.close();
}

export function prepareBackupFile(
  library: Library,
  filePath: string,
  cacheDirectory = createTemporaryDirectory(),
  reportProgress = ignoreProgress,
) {
  const backupStore = createNodeBackupStore(cacheDirectory);
  const pickedFile = createPickedFile(filePath);
  return prepareRestore(library, { backupStore, pickedFile }, reportProgress);
}

export async function restoreBackupFile(
  library: Library,
  filePath: string,
  reportProgress = ignoreProgress,
) {
  const { backupDatabase, preview, dispose } = await prepareBackupFile(library, filePath);
  await restoreBackup(library, backupDatabase, reportProgress).finally(dispose);
  return preview;
}

/** Restores a backup of `origin` into `target`, and returns the preview that preceded it. */
export async function transferLibrary(origin: Library, target: Library) {
  return restoreBackupFile(target, await writeBackupFile(origin));
}

/** The same library on a second phone. */
export async function cloneLibrary(library: Library) {
  const clone = await createTestLibrary();
  await transferLibrary(library, clone);
  return clone;
}
