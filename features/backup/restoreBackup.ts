import { countContents, type ContentCounts } from "@/database/backup/countContents";
import { listBackupFileNames, prepareImageRead } from "@/database/backup/images";
import { mergeRows } from "@/database/backup/mergeRows";
import { mergeTags } from "@/database/backup/mergeTags";
import { countRowsToMerge, listUpdatedFileNames } from "@/database/backup/planMerge";
import type { BatchListener, HandlePair } from "@/database/backup/transfer";
import { replaceSettings, replaceTags } from "@/database/backup/unmodifiedLibrary";
import { insertDraft } from "@/database/queries/drafts";
import { listReferencedFileNames } from "@/database/queries/imageReferences";
import type { Database, QueryHandle } from "@/database/types";
import { runImageTransaction, type ImageTransaction } from "@/features/library/runImageTransaction";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import type { ImageStore } from "@/services/types";

import { createWorkTracker } from "./createWorkTracker";
import { planRestore, type RestorePlan } from "./planRestore";
import { resolveDraftCollision } from "./resolveDraftCollision";

async function restoreRows(
  handles: HandlePair,
  plan: RestorePlan,
  onBatch: BatchListener,
): Promise<void> {
  await mergeRows(handles, plan, onBatch);
  if (plan.isReplacement) {
    await replaceTags(handles);
    await replaceSettings(handles);
  }
  await mergeTags(handles, new Set(plan.phrases.keptIds), onBatch);
  if (plan.addedDraft) await insertDraft(handles.local, plan.addedDraft);
}

/** An image follows its row: a stored file is kept unless the backup's version of the row wins. */
async function getKeptFileNames(
  imageStore: ImageStore,
  local: QueryHandle,
  plan: RestorePlan,
): Promise<Set<string>> {
  const storedFileNames = new Set(await imageStore.listFileNames());
  const updatedFileNames = new Set(await listUpdatedFileNames(local, plan));
  const fileNames = await listReferencedFileNames(local);
  return new Set(
    fileNames.filter((name) => storedFileNames.has(name) && !updatedFileNames.has(name)),
  );
}

async function restoreContent(
  library: Library,
  handles: HandlePair,
  images: ImageTransaction,
  reportProgress: ReportProgress,
): Promise<ContentCounts> {
  const { local, backup } = handles;
  const plan = await planRestore(handles, () => reportProgress(0));
  const backupFileNames = await listBackupFileNames(backup);
  const tracker = createWorkTracker(
    { rowCount: await countRowsToMerge(backup, plan), imageCount: backupFileNames.length },
    reportProgress,
  );

  const previousFileNames = await listReferencedFileNames(local);
  await resolveDraftCollision(library, local, images, plan.sources.addedIds);
  const keptFileNames = await getKeptFileNames(library.imageStore, local, plan);
  await restoreRows(handles, plan, tracker.completeRows);

  const neededFileNames = new Set(await listReferencedFileNames(local));
  const readImage = prepareImageRead(backup);
  for (const fileName of backupFileNames) {
    if (neededFileNames.has(fileName) && !keptFileNames.has(fileName)) {
      await images.writeBytes(fileName, await readImage(fileName));
    }
    await tracker.completeImage();
  }
  images.deleteOnSuccess(previousFileNames.filter((fileName) => !neededFileNames.has(fileName)));
  return countContents(local, await library.imageStore.listFileNames());
}

/**
 * Replaces an unmodified library with the backup, and merges the backup into any other.
 * Returns what the library then holds. If it rejects, rows and images are as they were.
 */
export function restoreBackup(
  library: Library,
  backupDatabase: Database,
  reportProgress: ReportProgress,
): Promise<ContentCounts> {
  return backupDatabase.runQuery((backup) =>
    runImageTransaction(library, (local, images) =>
      restoreContent(library, { local, backup }, images, reportProgress),
    ),
  );
}
