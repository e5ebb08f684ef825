import { deleteDraft, getDraft, insertDraft } from "@/database/queries/drafts";
import type { QueryHandle } from "@/database/types";
import { getPageImageFileName } from "@/domain/imageFileNames";
import type { DraftPage } from "@/domain/source/types";
import type { ImageTransaction } from "@/features/library/runImageTransaction";
import type { Library } from "@/features/library/types";

/**
 * A draft's id becomes its source's. If the backup holds the local draft already saved, as after
 * restoring an earlier backup of the same phone, the draft moves to a new id and new image files.
 * Otherwise it could not be saved, and discarding it would delete the source's images.
 */
export async function resolveDraftCollision(
  { generateId, imageStore }: Library,
  local: QueryHandle,
  images: ImageTransaction,
  addedSourceIds: readonly string[],
): Promise<void> {
  const draft = await getDraft(local);
  if (!draft || !addedSourceIds.includes(draft.id)) return;

  const id = generateId();
  const pages: DraftPage[] = [];
  for (const [pageIndex, page] of draft.pages.entries()) {
    const imagePath = getPageImageFileName(id, pageIndex);
    if (await imageStore.hasFile(page.imagePath)) {
      await images.writeBytes(imagePath, await imageStore.readBytes(page.imagePath));
    }
    pages.push({ ...page, imagePath });
  }
  await deleteDraft(local, draft.id);
  await insertDraft(local, { ...draft, id, pages });
}
