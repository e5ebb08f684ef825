import { deleteDraft } from "@/database/queries/drafts";
import { updateSettings } from "@/database/queries/settings";
import { deleteSource, getSource, insertSources, updateSource } from "@/database/queries/sources";
import type { Source } from "@/database/types";
import { hasChanges } from "@/domain/hasChanges";
import { getOcrStatus } from "@/domain/source/draftPages";
import type { CopyrightNotice, Draft, SourceFields } from "@/domain/source/types";
import { sanitizeOptionalText, sanitizeText } from "@/domain/text/sanitizeText";
import { runImageTransaction } from "@/features/library/runImageTransaction";
import type { Library } from "@/features/library/types";

import { claimCopyrightNotice } from "./claimCopyrightNotice";

interface SavedSource {
  sourceId: string;
  copyrightNotice: CopyrightNotice | null;
}

function sanitizeFields(fields: SourceFields): Pick<Source, keyof SourceFields> {
  return {
    bookId: fields.bookId,
    text: sanitizeText(fields.text).trim(),
    pageLabel: sanitizeOptionalText(fields.pageLabel),
    comment: sanitizeOptionalText(fields.comment),
  };
}

/** The source takes the draft's id, so saving one draft twice cannot create two sources. */
export function createSourceFromDraft({ database }: Library, draft: Draft): Promise<SavedSource> {
  const now = Date.now();
  const source = {
    ...sanitizeFields(draft),
    id: draft.id,
    kind: draft.kind,
    imagePaths: draft.pages.map((page) => page.imagePath),
    ocrStatus: getOcrStatus(draft),
    createdAt: now,
    updatedAt: now,
  };
  return database.runTransaction(async (handle) => {
    await insertSources(handle, [source]);
    await deleteDraft(handle, draft.id);
    await updateSettings(handle, { lastBookId: draft.bookId });
    return {
      sourceId: draft.id,
      copyrightNotice: await claimCopyrightNotice(handle, draft.bookId),
    };
  });
}

export function saveSource(
  { database }: Library,
  { sourceId, ...fields }: SourceFields & { sourceId: string },
): Promise<SavedSource> {
  return database.runTransaction(async (handle) => {
    const changes = sanitizeFields(fields);
    const source = await getSource(handle, sourceId);
    if (!hasChanges(source, changes)) return { sourceId, copyrightNotice: null };
    // An imported source is deleted with its last phrase. Once the user has written in it, it stays.
    const isRewrittenImport =
      source?.kind === "imported" && (changes.text !== source.text || changes.comment !== null);
    const kind = isRewrittenImport ? "typed" : source?.kind;
    await updateSource(handle, sourceId, { ...changes, kind, updatedAt: Date.now() });
    return { sourceId, copyrightNotice: await claimCopyrightNotice(handle, fields.bookId) };
  });
}

export function removeSource(library: Library, sourceId: string): Promise<void> {
  return runImageTransaction(library, async (handle, images) => {
    images.deleteOnSuccess(await deleteSource(handle, sourceId));
  });
}
