import { planMerge, type MergePlan } from "@/database/backup/planMerge";
import type { BatchListener, HandlePair } from "@/database/backup/transfer";
import { isLibraryUnmodified } from "@/database/backup/unmodifiedLibrary";
import { getDraft } from "@/database/queries/drafts";
import { getSource } from "@/database/queries/sources";
import type { Draft } from "@/domain/source/types";
import { STRINGS_BY_LANGUAGE } from "@/i18n/createI18n";

export interface RestorePlan extends MergePlan {
  /** True for an unmodified library, whose tags and settings the backup's replace. */
  isReplacement: boolean;
  /** The backup's draft, if the library lacks it and has no other. */
  addedDraft: Draft | null;
  /** True when the library's own draft leaves no room for the backup's. */
  skipsDraft: boolean;
}

const DEFAULT_TAG_NAMES = Object.values(STRINGS_BY_LANGUAGE).map(({ tags }) => tags.defaultNames);

export async function planRestore(
  handles: HandlePair,
  onBatch: BatchListener,
): Promise<RestorePlan> {
  const localDraft = await getDraft(handles.local);
  const backupDraft = await getDraft(handles.backup);
  const isDraftAbsent =
    backupDraft !== null &&
    backupDraft.id !== localDraft?.id &&
    (await getSource(handles.local, backupDraft.id)) === null;

  return {
    ...(await planMerge(handles, onBatch)),
    isReplacement: await isLibraryUnmodified(handles.local, DEFAULT_TAG_NAMES),
    addedDraft: isDraftAbsent && localDraft === null ? backupDraft : null,
    skipsDraft: isDraftAbsent && localDraft !== null,
  };
}
