import { type Directory, File } from "expo-file-system";

import type { OutputDirectory } from "@/services/types";

import { assertCompleteCopy, hasErrorCode } from "./fileErrors";
import { createTemporaryFile, deleteIgnoringErrors } from "./temporaryFiles";

/** Shared storage ignores case, and iOS lists names in decomposed form. */
function isSameName(firstName: string, secondName: string): boolean {
  return firstName.normalize().toLowerCase() === secondName.normalize().toLowerCase();
}

/** Returns "notes.md" for copy 1 and "notes (2).md" for copy 2. */
function getNumberedName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/**
 * `copy` does not return the new file, and an Android provider may list it under an opaque id
 * in place of its name. It is then the only entry that was not there before.
 */
function findCopy(
  directory: Directory,
  fileName: string,
  previousUris: ReadonlySet<string>,
): File | undefined {
  const newFiles = directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => !previousUris.has(file.uri));
  if (newFiles.length === 1) return newFiles[0];
  return newFiles.find((file) => isSameName(file.name, fileName));
}

/** Copies `source` under its own name. Returns false, having written nothing, if that is taken. */
async function copyIfAbsent(source: File, directory: Directory): Promise<boolean> {
  const entries = directory.list();
  if (entries.some((entry) => isSameName(entry.name, source.name))) return false;

  const previousUris = new Set(entries.map((entry) => entry.uri));
  try {
    await source.copy(directory);
    assertCompleteCopy(findCopy(directory, source.name, previousUris), source.size);
    return true;
  } catch (error) {
    if (hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return false;
    const newFile = findCopy(directory, source.name, previousUris);
    if (newFile && isCopyOf(source, newFile, directory)) deleteIgnoringErrors(newFile);
    throw error;
  }
}

/**
 * After a failed copy, the only new file can be one that another app added meanwhile.
 * `info` has the display names behind opaque ids, but walks the whole tree, so it comes last.
 */
function isCopyOf(source: File, newFile: File, directory: Directory): boolean {
  if (isSameName(newFile.name, source.name)) return true;
  return directory.info().files?.includes(source.name) ?? false;
}

/** Android names a copy after its source, so `source` is moved to each candidate name in turn. */
async function copyUnderUniqueName(
  source: File,
  directory: Directory,
  fileName: string,
): Promise<string> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidateName = getNumberedName(fileName, copyNumber);
    await source.move(createTemporaryFile(candidateName));
    if (await copyIfAbsent(source, directory)) return candidateName;
  }
}

export function createOutputDirectory(directory: Directory): OutputDirectory {
  return {
    async writeText(fileName, text) {
      const source = createTemporaryFile(fileName);
      try {
        source.write(text);
        return await copyUnderUniqueName(source, directory, fileName);
      } finally {
        deleteIgnoringErrors(source);
      }
    },

    async copyFile(fileName, temporaryUri) {
      const source = new File(temporaryUri);
      const originalLocation = new File(temporaryUri);
      try {
        return await copyUnderUniqueName(source, directory, fileName);
      } finally {
        if (source.uri !== originalLocation.uri) await source.move(originalLocation);
      }
    },
  };
}
