import { useState } from "react";

import type { ImportPlan } from "@/domain/import/plan/types";
import { isStorageFullError } from "@/features/library/isStorageFullError";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useLongTask } from "@/features/task/useLongTask";
import { useServices } from "@/provider/ServicesContext";

import { ImportFileError, type ImportFileReason } from "./ImportFileError";
import { importHighlights } from "./importHighlights";
import { prepareImport } from "./prepareImport";

type ImportState =
  | { step: "explanation" }
  | { step: "readFailure"; reason: ImportFileReason | "readFailed" }
  | { step: "preview"; plan: ImportPlan }
  | { step: "writeFailure"; plan: ImportPlan; isStorageFull: boolean }
  | { step: "result"; phraseCount: number };

interface ImportFlowControls {
  state: ImportState | { step: "reading" | "importing"; progress: number };
  chooseFile: () => Promise<void>;
  startImport: (plan: ImportPlan) => Promise<void>;
  cancelTask: () => void;
}

export function useImportFlow(): ImportFlowControls {
  const library = useLibrary();
  const { filePicker, haptics } = useServices();
  const { progress, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<ImportState>({ step: "explanation" });
  const [taskStep, setTaskStep] = useState<"reading" | "importing">("reading");

  async function chooseFile(): Promise<void> {
    setTaskStep("reading");
    // The picker is part of the task, so that a double tap opens it once.
    const outcome = await runTask(async (reportProgress) => {
      const file = await filePicker.pickFile();
      if (!file) throw new TaskCancelledError();
      return prepareImport(library, file, reportProgress);
    });
    if (outcome.status === "succeeded") setState({ step: "preview", plan: outcome.result });
    if (outcome.status === "failed") {
      const { error } = outcome;
      const reason = error instanceof ImportFileError ? error.reason : "readFailed";
      setState({ step: "readFailure", reason });
    }
  }

  async function startImport(plan: ImportPlan): Promise<void> {
    setTaskStep("importing");
    const outcome = await runTask((reportProgress) =>
      importHighlights(library, plan, reportProgress),
    );
    if (outcome.status === "succeeded") {
      haptics.playFeedback("success");
      setState({ step: "result", phraseCount: plan.phraseCount });
    }
    if (outcome.status === "failed") {
      setState({ step: "writeFailure", plan, isStorageFull: isStorageFullError(outcome.error) });
    }
  }

  return {
    state: progress === null ? state : { step: taskStep, progress },
    chooseFile,
    startImport,
    cancelTask,
  };
}
