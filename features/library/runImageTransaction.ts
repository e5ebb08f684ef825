import { insertImageReplacement } from "@/database/queries/imageReplacements";
import type { QueryHandle } from "@/database/types";

import { applyImageReplacements } from "./applyImageReplacements";
import type { Library } from "./types";

export interface ImageTransaction {
  importTemporaryFile(temporaryUri: string, fileName: string): Promise<void>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  deleteOnSuccess(fileNames: readonly string[]): void;
}

/** A failure leaves an orphan file, which the next start-up deletes. */
async function deleteFiles({ imageStore }: Library, fileNames: readonly string[]): Promise<void> {
  for (const fileName of fileNames) await imageStore.deleteFile(fileName).catch(() => undefined);
}

/**
 * Runs `operation` in one transaction over rows and image files. No stored image changes before
 * the commit: a replacement is staged under another name, and a deletion waits. A crash therefore
 * leaves either orphan files or committed replacements, and the next start-up handles both.
 */
export async function runImageTransaction<Result>(
  library: Library,
  operation: (handle: QueryHandle, images: ImageTransaction) => Promise<Result>,
): Promise<Result> {
  const { database, generateId, imageStore } = library;
  const createdFileNames: string[] = [];
  let obsoleteFileNames: string[] = [];
  let hasReplacements = false;

  /** Returns the name to write the new content of `fileName` under. */
  async function prepareWrite(handle: QueryHandle, fileName: string): Promise<string> {
    // An earlier operation's pending replacement would later overwrite this one's image.
    const isFirstWrite = createdFileNames.length === 0;
    if (isFirstWrite) await applyImageReplacements(handle, imageStore);

    if (!(await imageStore.hasFile(fileName))) {
      createdFileNames.push(fileName);
      return fileName;
    }
    const stagedFileName = `${generateId()}.staged`;
    await insertImageReplacement(handle, { fileName, stagedFileName });
    createdFileNames.push(stagedFileName);
    hasReplacements = true;
    return stagedFileName;
  }

  function runOperation(handle: QueryHandle): Promise<Result> {
    return operation(handle, {
      async importTemporaryFile(temporaryUri, fileName) {
        await imageStore.importTemporaryFile(temporaryUri, await prepareWrite(handle, fileName));
      },
      async writeBytes(fileName, bytes) {
        await imageStore.writeBytes(await prepareWrite(handle, fileName), bytes);
      },
      deleteOnSuccess(fileNames) {
        obsoleteFileNames = obsoleteFileNames.concat(fileNames);
      },
    });
  }

  const result = await database.runTransaction(runOperation).catch(async (error: unknown) => {
    await deleteFiles(library, createdFileNames);
    throw error;
  });

  // The operation has committed, so it succeeds even if start-up has to finish these steps.
  if (hasReplacements) {
    await database
      .runTransaction((handle) => applyImageReplacements(handle, imageStore))
      .catch(() => undefined);
  }
  await deleteFiles(library, obsoleteFileNames);
  return result;
}
