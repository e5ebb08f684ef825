import {
  countBackupContents,
  type ContentCounts,
  type RowCounts,
} from "@/database/backup/countContents";
import { countPlannedRows } from "@/database/backup/planMerge";
import type { BatchListener, HandlePair } from "@/database/backup/transfer";
import { validateBackup } from "@/database/backup/validateBackup";
import { createDatabase } from "@/database/createDatabase";
import { getSettings } from "@/database/queries/settings";
import type { Database } from "@/database/types";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import type { BackupStore, PickedFile } from "@/services/types";

import { planRestore, type RestorePlan } from "./planRestore";

/** Copying and validating are single native calls, so progress moves only between the steps. */
const PROGRESS_AFTER = { copy: 0.4, validation: 0.8 };

export interface RestorePreview extends Pick<RestorePlan, "isReplacement" | "skipsDraft"> {
  createdAt: number;
  counts: ContentCounts;
  /** Rows that the library lacks, that are newer in the backup, and that are newer locally. */
  changes: Record<"added" | "updated" | "kept", RowCounts>;
}

export interface PreparedRestore {
  /** A validated private copy of the file, migrated to the current schema. */
  backupDatabase: Database;
  preview: RestorePreview;
  /** Deletes the copy. Never rejects. */
  dispose: () => Promise<void>;
}

async function readPreview(handles: HandlePair, onBatch: BatchListener): Promise<RestorePreview> {
  const { backup } = handles;
  const plan = await planRestore(handles, onBatch);
  return {
    isReplacement: plan.isReplacement,
    skipsDraft: plan.skipsDraft,
    createdAt: Number((await getSettings(backup)).lastBackupAt),
    counts: await countBackupContents(backup),
    changes: {
      added: await countPlannedRows(backup, plan, "addedIds"),
      updated: await countPlannedRows(backup, plan, "updatedIds"),
      kept: await countPlannedRows(backup, plan, "keptIds"),
    },
  };
}

/**
 * Validates a copy of `pickedFile` and describes what restoring it would do. It changes neither
 * the file nor the library, and rejects with `InvalidBackupError` if the file cannot be restored.
 */
export async function prepareRestore(
  library: Library,
  { backupStore, pickedFile }: { backupStore: BackupStore; pickedFile: PickedFile },
  reportProgress: ReportProgress,
): Promise<PreparedRestore> {
  const file = await backupStore.openCopy(pickedFile);
  try {
    await reportProgress(PROGRESS_AFTER.copy);
    // An Android provider reports 0 when it does not know the size.
    await validateBackup(file.connection, pickedFile.byteCount || null);

    const backupDatabase = createDatabase(file.connection);
    const preview = await backupDatabase.runQuery((backup) =>
      library.database.runQuery((local) =>
        readPreview({ local, backup }, () => reportProgress(PROGRESS_AFTER.validation)),
      ),
    );
    return { backupDatabase, preview, dispose: () => file.dispose() };
  } catch (error) {
    await file.dispose();
    throw error;
  }
}
