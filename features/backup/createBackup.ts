import { format } from "date-fns/format";

import { copyTables, countAllRows } from "@/database/backup/copyTables";
import { countBackupContents, type ContentCounts } from "@/database/backup/countContents";
import { createBackupSchema } from "@/database/backup/format";
import { prepareImageInsert } from "@/database/backup/images";
import type { HandlePair } from "@/database/backup/transfer";
import { validateBackup } from "@/database/backup/validateBackup";
import { createDatabase } from "@/database/createDatabase";
import { listReferencedFileNames } from "@/database/queries/imageReferences";
import { updateSettings } from "@/database/queries/settings";
import { saveSettings } from "@/features/library/saveSettings";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import type { BackupStore, ImageStore, OutputDirectory, SqlConnection } from "@/services/types";

import { createWorkTracker } from "./createWorkTracker";
import { OutputDirectoryError } from "./failureCauses";

/** The last report, and so the last chance to cancel, comes before the file is copied out. */
const VERIFIED_PROGRESS = 0.95;

interface BackupDestination {
  backupStore: BackupStore;
  directory: OutputDirectory;
}

export interface BackupResult {
  fileName: string;
  counts: ContentCounts;
}

async function copyLibrary(
  handles: HandlePair,
  imageStore: ImageStore,
  reportProgress: ReportProgress,
): Promise<void> {
  const storedFileNames = new Set(await imageStore.listFileNames());
  const referencedFileNames = await listReferencedFileNames(handles.local);
  const fileNames = referencedFileNames.filter((fileName) => storedFileNames.has(fileName));
  const rowCount = await countAllRows(handles.local);
  const tracker = createWorkTracker({ rowCount, imageCount: fileNames.length }, reportProgress);

  await copyTables(handles, tracker.completeRows);
  const insertImage = prepareImageInsert(handles.backup);
  for (const fileName of fileNames) {
    const bytes = await imageStore.readBytes(fileName);
    // An empty file is no image, and expo-sqlite can bind it as NULL.
    if (bytes.length > 0) await insertImage(fileName, bytes);
    await tracker.completeImage();
  }
}

async function writeBackup(
  library: Library,
  connection: SqlConnection,
  lastBackupAt: number,
  reportProgress: ReportProgress,
): Promise<ContentCounts> {
  await createBackupSchema(connection);
  return createDatabase(connection).runTransaction(async (backup) => {
    // The library's lock is held throughout, so that rows and images are of one moment.
    await library.database.runQuery((local) =>
      copyLibrary({ local, backup }, library.imageStore, reportProgress),
    );
    // This is also how a backup records its own date.
    await updateSettings(backup, { lastBackupAt });
    return countBackupContents(backup);
  });
}

/** Resolves only when the file has passed a restore's checks and is in `directory`. */
export async function createBackup(
  library: Library,
  { backupStore, directory }: BackupDestination,
  reportProgress: ReportProgress,
): Promise<BackupResult> {
  const lastBackupAt = Date.now();
  const file = await backupStore.createFile();
  let result: BackupResult;
  try {
    const counts = await writeBackup(library, file.connection, lastBackupAt, reportProgress);
    await validateBackup(file.connection);
    await reportProgress(VERIFIED_PROGRESS);
    const fileName = await file
      .saveCopy(directory, `Keepline ${format(lastBackupAt, "yyyy-MM-dd")}.keepline`)
      .catch((cause: unknown) => Promise.reject(new OutputDirectoryError(cause)));
    result = { fileName, counts };
  } finally {
    await file.dispose();
  }

  // The backup exists now. If its date cannot be stored, the user is only reminded too early.
  await saveSettings(library, { lastBackupAt }).catch(() => undefined);
  return result;
}
