import { eq } from "drizzle-orm";

import { drafts } from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import type { Draft } from "@/domain/source/types";
import { sanitizeText } from "@/domain/text/sanitizeText";

export async function getDraft(handle: QueryHandle): Promise<Draft | null> {
  const [draft] = await handle.select().from(drafts);
  return draft ?? null;
}

export async function insertDraft(handle: QueryHandle, draft: Draft): Promise<void> {
  await handle.insert(drafts).values(draft);
}

/** Does nothing once the draft is saved or discarded, so a late autosave cannot revive it. */
export async function updateDraft(handle: QueryHandle, draft: Draft): Promise<void> {
  await handle
    .update(drafts)
    .set({ ...draft, text: sanitizeText(draft.text), comment: sanitizeText(draft.comment) })
    .where(eq(drafts.id, draft.id));
}

export async function deleteDraft(handle: QueryHandle, draftId: string): Promise<void> {
  await handle.delete(drafts).where(eq(drafts.id, draftId));
}
