import type { ImageStore } from "@/services/types";

export interface ImageTransaction {
  importTemporaryFile(temporaryUri: string, fileName: string): Promise<void>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  deleteOnSuccess(fileNames: readonly string[]): void;
}

type CleanupStep = () => Promise<void>;

/** A failed step leaves at most an orphan file, which the next start-up deletes. */
async function runCleanupSteps(steps: readonly CleanupStep[]): Promise<void> {
  for (const step of steps) await step().catch(() => undefined);
}

/**
 * Keeps image files consistent with the database transaction inside `operation`.
 * If `operation` rejects, its new files are deleted and the files that it replaced are restored.
 * Deletions wait until it has succeeded.
 */
export async function runImageTransaction<Result>(
  imageStore: ImageStore,
  operation: (images: ImageTransaction) => Promise<Result>,
): Promise<Result> {
  const successSteps: CleanupStep[] = [];
  const failureSteps: CleanupStep[] = [];

  async function prepareWrite(fileName: string): Promise<void> {
    if (await imageStore.hasFile(fileName)) {
      const rollbackFileName = `${fileName}.rollback`;
      await imageStore.copyFile(fileName, rollbackFileName);
      successSteps.push(() => imageStore.deleteFile(rollbackFileName));
      failureSteps.push(() => imageStore.renameFile(rollbackFileName, fileName));
    } else {
      failureSteps.push(() => imageStore.deleteFile(fileName));
    }
  }

  try {
    const result = await operation({
      async importTemporaryFile(temporaryUri, fileName) {
        await prepareWrite(fileName);
        await imageStore.importTemporaryFile(temporaryUri, fileName);
      },
      async writeBytes(fileName, bytes) {
        await prepareWrite(fileName);
        await imageStore.writeBytes(fileName, bytes);
      },
      deleteOnSuccess(fileNames) {
        for (const fileName of fileNames) successSteps.push(() => imageStore.deleteFile(fileName));
      },
    });
    await runCleanupSteps(successSteps);
    return result;
  } catch (error) {
    await runCleanupSteps(failureSteps);
    throw error;
  }
}
