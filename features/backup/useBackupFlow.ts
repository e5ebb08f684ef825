import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useTaskFlow, type RunningState } from "@/features/task/useTaskFlow";
import { useServices } from "@/provider/ServicesContext";

import { createBackup, type BackupResult } from "./createBackup";
import { getBackupFailure, type BackupFailure } from "./failureCauses";

type BackupState =
  | { step: "explanation" }
  | { step: "failure"; cause: BackupFailure }
  | { step: "result"; result: BackupResult };

interface BackupFlowControls {
  state: BackupState | RunningState<"saving">;
  startBackup: () => Promise<void>;
  cancelTask: () => void;
}

export function useBackupFlow(): BackupFlowControls {
  const library = useLibrary();
  const { backupStore, filePicker } = useServices();
  const { state, runTask, cancelTask } = useTaskFlow<BackupState, "saving">({
    step: "explanation",
  });

  function startBackup(): Promise<void> {
    return runTask({
      step: "saving",
      async run(reportProgress) {
        const directory = await filePicker.pickDirectory();
        if (!directory) throw new TaskCancelledError();
        const result = await createBackup(library, { backupStore, directory }, reportProgress);
        return { step: "result", result };
      },
      getFailureState: (error) => ({ step: "failure", cause: getBackupFailure(error) }),
    });
  }

  return { state, startBackup, cancelTask };
}
