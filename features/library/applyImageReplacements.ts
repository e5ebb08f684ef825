import { deleteImageReplacements } from "@/database/queries/imageReplacements";
import type { QueryHandle } from "@/database/types";
import type { ImageStore } from "@/services/types";

/**
 * Renames each staged file over the image that it replaces. Call it in a transaction: after a
 * failure or a crash the rows then remain, and the next call finishes the work.
 */
export async function applyImageReplacements(
  handle: QueryHandle,
  imageStore: ImageStore,
): Promise<void> {
  for (const { fileName, stagedFileName } of await deleteImageReplacements(handle)) {
    if (await imageStore.hasFile(stagedFileName)) {
      await imageStore.renameFile(stagedFileName, fileName);
    }
  }
}
