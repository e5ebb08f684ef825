import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { deleteIgnoringErrors } from "./temporaryFiles";

const PARTIAL_EXTENSION = ".partial";

export function getImageDirectory(): Directory {
  return new Directory(Paths.document, "images");
}

/** Holds files that are being written, and the previous version of a file being replaced. */
function getStagingDirectory(): Directory {
  return new Directory(Paths.document, "image-staging");
}

export function getImageFile(fileName: string): File {
  return new File(getImageDirectory(), fileName);
}

function getStagedFile(fileName: string): File {
  return new File(getStagingDirectory(), fileName);
}

/** Discards the previous version if its replacement is in place, and otherwise restores it. */
function finishReplacement(fileName: string): void {
  const previousVersion = getStagedFile(fileName);
  if (!previousVersion.exists) return;

  if (getImageFile(fileName).exists) deleteIgnoringErrors(previousVersion);
  else previousVersion.moveSync(getImageFile(fileName));
}

/**
 * A move with `overwrite` deletes its target first on both platforms, so a crash could lose both
 * versions. The previous version is moved aside instead. The renames are synchronous so that no
 * other JavaScript runs while `fileName` is absent.
 */
export function replaceImageFile(fileName: string, replacement: File): void {
  const currentVersion = getImageFile(fileName);
  if (currentVersion.exists) currentVersion.moveSync(getStagedFile(fileName), { overwrite: true });
  try {
    replacement.moveSync(getImageFile(fileName));
  } finally {
    finishReplacement(fileName);
  }
}

/** `fileName` changes only after `writeContent` has completed the staged file. */
export async function writeImageFile(
  fileName: string,
  writeContent: (stagedFile: File) => Promise<void> | void,
): Promise<void> {
  const stagedFileName = randomUUID() + PARTIAL_EXTENSION;
  try {
    await writeContent(getStagedFile(stagedFileName));
    replaceImageFile(fileName, getStagedFile(stagedFileName));
  } catch (error) {
    deleteIgnoringErrors(getStagedFile(stagedFileName));
    throw error;
  }
}

/** Creates the directories, and rolls back any write that a crash interrupted. */
export function prepareImageDirectory(): void {
  getImageDirectory().create({ idempotent: true });
  getStagingDirectory().create({ idempotent: true });

  for (const entry of getStagingDirectory().list()) {
    if (entry.name.endsWith(PARTIAL_EXTENSION)) deleteIgnoringErrors(entry);
    else finishReplacement(entry.name);
  }
}
