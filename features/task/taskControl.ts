export class TaskCancelledError extends Error {
  constructor() {
    super("The user cancelled the task");
  }
}

/**
 * A long task awaits this between batches, with its progress from 0 to 1.
 * It lets the screen update, and rejects with `TaskCancelledError` after Cancel.
 */
export type ReportProgress = (progress: number) => Promise<void>;

/** Each yield costs a frame on a phone, so batches that finish sooner than this run on. */
const YIELD_INTERVAL_MS = 50;

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ReportProgress {
  let lastYieldTime = -Infinity;
  return async (progress) => {
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (signal.aborted) throw new TaskCancelledError();
  };
}
