import { useEffect, useState } from "react";

import type { ContentCounts } from "@/database/backup/countContents";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useLongTask } from "@/features/task/useLongTask";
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
  state: RestoreState | { step: TaskStep; progress: number };
  chooseFile: () => Promise<void>;
  startRestore: (prepared: PreparedRestore) => Promise<void>;
  cancelTask: () => void;
}

export function useRestoreFlow(): RestoreFlowControls {
  const library = useLibrary();
  const { backupStore, filePicker, haptics } = useServices();
  const { progress, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<RestoreState>({ step: "explanation" });
  const [taskStep, setTaskStep] = useState<TaskStep>("checking");

  // The private copy is as large as the backup, so it lasts only as long as its preview.
  useEffect(() => {
    if (state.step === "preview") return () => void state.prepared.dispose();
  }, [state]);

  function showFailure(error: unknown): void {
    setState({ step: "failure", cause: getRestoreFailure(error) });
  }

  async function chooseFile(): Promise<void> {
    setTaskStep("checking");
    const outcome = await runTask(async (reportProgress) => {
      const pickedFile = await filePicker.pickFile();
      if (!pickedFile) throw new TaskCancelledError();
      return prepareRestore(library, { backupStore, pickedFile }, reportProgress);
    });
    if (outcome.status === "succeeded") setState({ step: "preview", prepared: outcome.result });
    if (outcome.status === "failed") showFailure(outcome.error);
  }

  async function startRestore({ backupDatabase }: PreparedRestore): Promise<void> {
    setTaskStep("restoring");
    const outcome = await runTask((reportProgress) =>
      restoreBackup(library, backupDatabase, reportProgress),
    );
    if (outcome.status === "succeeded") {
      haptics.playFeedback("success");
      setState({ step: "result", counts: outcome.result });
    }
    if (outcome.status === "failed") showFailure(outcome.error);
  }

  return {
    state: progress === null ? state : { step: taskStep, progress },
    chooseFile,
    startRestore,
    cancelTask,
  };
}
