import type { BatchListener } from "@/database/backup/transfer";
import type { ReportProgress } from "@/features/task/taskControl";

/** Copying an image takes about as long as writing this many rows. */
const ROWS_PER_IMAGE = 20;

/** The rest stands for the last step, which cannot report: the copy out, or the commit. */
const MAX_PROGRESS = 0.9;

export interface WorkTracker {
  completeRows: BatchListener;
  completeImage: () => Promise<void>;
}

/** Turns completed rows and images into one progress figure. */
export function createWorkTracker(
  { rowCount, imageCount }: { rowCount: number; imageCount: number },
  reportProgress: ReportProgress,
): WorkTracker {
  const totalWork = Math.max(rowCount + imageCount * ROWS_PER_IMAGE, 1);
  let completedWork = 0;

  function completeRows(batchRowCount: number): Promise<void> {
    completedWork += batchRowCount;
    return reportProgress((MAX_PROGRESS * completedWork) / totalWork);
  }

  return { completeRows, completeImage: () => completeRows(ROWS_PER_IMAGE) };
}
