import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

import { useInvalidateLibrary } from "@/features/library/useInvalidateLibrary";

import { createProgressReporter, TaskCancelledError, type ReportProgress } from "./taskControl";

type TaskOutcome<Result> =
  | { status: "succeeded"; result: Result }
  | { status: "cancelled" }
  | { status: "failed"; error: unknown };

type Task<Result> = (reportProgress: ReportProgress) => Promise<Result>;

interface LongTask {
  /** From 0 to 1, or null when no task is running. */
  progress: number | null;
  /** Never rejects. A call made while a task is running counts as cancelled. */
  runTask: <Result>(task: Task<Result>) => Promise<TaskOutcome<Result>>;
  cancelTask: () => void;
}

/** Runs one cancellable task at a time, and keeps the user on the screen until it ends. */
export function useLongTask(): LongTask {
  const invalidateLibrary = useInvalidateLibrary();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  usePreventRemove(progress !== null, () => undefined);

  async function runTask<Result>(task: Task<Result>): Promise<TaskOutcome<Result>> {
    if (controllerRef.current) return { status: "cancelled" };
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      const reportProgress = createProgressReporter(controllerRef.current.signal, setProgress);
      await reportProgress(0);
      const result = await task(reportProgress);
      await invalidateLibrary();
      return { status: "succeeded", result };
    } catch (error) {
      return error instanceof TaskCancelledError
        ? { status: "cancelled" }
        : { status: "failed", error };
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
