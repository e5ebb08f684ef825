import { useEffect } from "react";

import type { ContentCounts } from "@/database/backup/countContents";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useTaskFlow, type RunningState } from "@/features/task/useTaskFlow";
import { useServices } from "@/provider/ServicesContext";

import { getRestoreFailure, type RestoreFailure } from "./failureCauses";
import { prepareRestore, type PreparedRestore } from "./prepareRestore";
import { restoreBackup } from "./restoreBackup";

type TaskStep = "checking" | "restoring";

type RestoreState =
  | { step: "explanation" }
  | { step: "preview"; prepared: PreparedRestore }
  | { step: "failure"; cause: RestoreFailure }
  | { step: "result"; counts: ContentCounts };

interface RestoreFlowControls {
  state: RestoreState | RunningState<TaskStep>;
  chooseFile: () => Promise<void>;
  startRestore: (prepared: PreparedRestore) => Promise<void>;
  cancelTask: () => void;
}

function getFailureState(error: unknown): RestoreState {
  return { step: "failure", cause: getRestoreFailure(error) };
}

export function useRestoreFlow(): RestoreFlowControls {
  const library = useLibrary();
  const { backupStore, filePicker } = useServices();
  const { state, idleState, runTask, cancelTask } = useTaskFlow<RestoreState, TaskStep>({
    step: "explanation",
  });

  // The private copy is as large as the backup, so it lasts only as long as its preview.
  useEffect(() => {
    if (idleState.step === "preview") return () => void idleState.prepared.dispose();
  }, [idleState]);

  function chooseFile(): Promise<void> {
    return runTask({
      step: "checking",
      async run(reportProgress) {
        const pickedFile = await filePicker.pickFile();
        if (!pickedFile) throw new TaskCancelledError();
        const prepared = await prepareRestore(library, { backupStore, pickedFile }, reportProgress);
        return { step: "preview", prepared };
      },
      getFailureState,
    });
  }

  function startRestore({ backupDatabase }: PreparedRestore): Promise<void> {
    return runTask({
      step: "restoring",
      async run(reportProgress) {
        const counts = await restoreBackup(library, backupDatabase, reportProgress);
        return { step: "result", counts };
      },
      getFailureState,
    });
  }

  return { state, chooseFile, startRestore, cancelTask };
}
