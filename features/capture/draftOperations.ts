import { deleteDraft, insertDraft, updateDraft } from "@/database/queries/drafts";
import { getSettings } from "@/database/queries/settings";
import type { QueryHandle } from "@/database/types";
import {
  addPendingPage,
  dropLastPage,
  getLastPage,
  resetLastPage,
} from "@/domain/source/draftPages";
import type { Draft, DraftKind } from "@/domain/source/types";
import { runImageTransaction } from "@/features/library/runImageTransaction";
import type { Library } from "@/features/library/types";

const MAX_PAGE_IMAGE_LONG_EDGE = 2_000;

type DraftWriter = (handle: QueryHandle, draft: Draft) => Promise<void>;

/** Without `bookId`, the draft starts in the book that was used last. */
async function buildEmptyDraft(
  { database, generateId }: Library,
  kind: DraftKind,
  bookId?: string,
): Promise<Draft> {
  const { lastBookId } = await database.runQuery(getSettings);
  return {
    id: generateId(),
    kind,
    bookId: bookId ?? lastBookId,
    text: "",
    pageLabel: "",
    comment: "",
    pages: [],
    keepsLineBreaks: false,
  };
}

/** Stores `temporaryUri` as the image of the draft's last page, and then the draft. */
function storeLastPageImage(
  library: Library,
  draft: Draft,
  temporaryUri: string,
  writeDraft: DraftWriter,
): Promise<void> {
  return runImageTransaction(library, async (handle, images) => {
    await images.importTemporaryFile(temporaryUri, getLastPage(draft).imagePath);
    await writeDraft(handle, draft);
  });
}

/** Stores the photo as the last page of the draft that `buildDraft` returns. */
async function storePhoto(
  library: Library,
  photoUri: string,
  writeDraft: DraftWriter,
  buildDraft: () => Draft | Promise<Draft>,
): Promise<Draft> {
  try {
    const draft = await buildDraft();
    const preparedUri = await library.imageProcessor.prepareImage(
      photoUri,
      MAX_PAGE_IMAGE_LONG_EDGE,
    );
    await storeLastPageImage(library, draft, preparedUri, writeDraft);
    return draft;
  } finally {
    // The cached original may contain GPS coordinates.
    await library.imageStore.deleteTemporaryFile(photoUri);
  }
}

export async function createTypedDraft(
  library: Library,
  { bookId }: { bookId?: string },
): Promise<Draft> {
  const draft = await buildEmptyDraft(library, "typed", bookId);
  await library.database.runTransaction((handle) => insertDraft(handle, draft));
  return draft;
}

export function createPhotoDraft(
  library: Library,
  { kind, photoUri, bookId }: { kind: "camera" | "photo"; photoUri: string; bookId?: string },
): Promise<Draft> {
  return storePhoto(library, photoUri, insertDraft, async () =>
    addPendingPage(await buildEmptyDraft(library, kind, bookId)),
  );
}

export function appendDraftPage(library: Library, draft: Draft, photoUri: string): Promise<Draft> {
  return storePhoto(library, photoUri, updateDraft, () => addPendingPage(draft));
}

export function retakeLastPage(library: Library, draft: Draft, photoUri: string): Promise<Draft> {
  return storePhoto(library, photoUri, updateDraft, () => resetLastPage(draft));
}

export async function rotateLastPage(library: Library, draft: Draft): Promise<Draft> {
  const nextDraft = resetLastPage(draft);
  const imageUri = library.imageStore.getUri(getLastPage(draft).imagePath);
  await storeLastPageImage(
    library,
    nextDraft,
    await library.imageProcessor.rotateImage(imageUri),
    updateDraft,
  );
  return nextDraft;
}

export function removeLastPage(library: Library, draft: Draft): Promise<Draft> {
  const nextDraft = dropLastPage(draft);
  return runImageTransaction(library, async (handle, images) => {
    await updateDraft(handle, nextDraft);
    images.deleteOnSuccess([getLastPage(draft).imagePath]);
    return nextDraft;
  });
}

export function saveDraft({ database }: Library, draft: Draft): Promise<void> {
  return database.runTransaction((handle) => updateDraft(handle, draft));
}

export function discardDraft(library: Library, draft: Draft): Promise<void> {
  return runImageTransaction(library, async (handle, images) => {
    await deleteDraft(handle, draft.id);
    images.deleteOnSuccess(draft.pages.map((page) => page.imagePath));
  });
}
