import { useState } from "react";

import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useLongTask } from "@/features/task/useLongTask";
import { useServices } from "@/provider/ServicesContext";

import { createBackup, type BackupResult } from "./createBackup";
import { getBackupFailure, type BackupFailure } from "./failureCauses";

type BackupState =
  | { step: "explanation" }
  | { step: "failure"; cause: BackupFailure }
  | { step: "result"; result: BackupResult };

interface BackupFlowControls {
  state: BackupState | { step: "saving"; progress: number };
  startBackup: () => Promise<void>;
  cancelTask: () => void;
}

export function useBackupFlow(): BackupFlowControls {
  const library = useLibrary();
  const { backupStore, filePicker, haptics } = useServices();
  const { progress, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<BackupState>({ step: "explanation" });

  async function startBackup(): Promise<void> {
    // The picker is part of the task, so that a double tap opens it once.
    const outcome = await runTask(async (reportProgress) => {
      const directory = await filePicker.pickDirectory();
      if (!directory) throw new TaskCancelledError();
      return createBackup(library, { backupStore, directory }, reportProgress);
    });
    if (outcome.status === "succeeded") {
      haptics.playFeedback("success");
      setState({ step: "result", result: outcome.result });
    }
    if (outcome.status === "failed") {
      setState({ step: "failure", cause: getBackupFailure(outcome.error) });
    }
  }

  return {
    state: progress === null ? state : { step: "saving", progress },
    startBackup,
    cancelTask,
  };
}
