import type { ImportPlan } from "@/domain/import/plan/types";
import { isStorageFullError } from "@/features/library/isStorageFullError";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useTaskFlow, type RunningState } from "@/features/task/useTaskFlow";
import { useServices } from "@/provider/ServicesContext";

import { ImportFileError, type ImportFileReason } from "./ImportFileError";
import { importHighlights } from "./importHighlights";
import { prepareImport } from "./prepareImport";

type TaskStep = "reading" | "importing";

type ImportState =
  | { step: "explanation" }
  | { step: "readFailure"; reason: ImportFileReason | "readFailed" }
  | { step: "preview"; plan: ImportPlan }
  | { step: "writeFailure"; plan: ImportPlan; isStorageFull: boolean }
  | { step: "result"; phraseCount: number };

interface ImportFlowControls {
  state: ImportState | RunningState<TaskStep>;
  chooseFile: () => Promise<void>;
  startImport: (plan: ImportPlan) => Promise<void>;
  cancelTask: () => void;
}

export function useImportFlow(): ImportFlowControls {
  const library = useLibrary();
  const { filePicker } = useServices();
  const { state, runTask, cancelTask } = useTaskFlow<ImportState, TaskStep>({
    step: "explanation",
  });

  function chooseFile(): Promise<void> {
    return runTask({
      step: "reading",
      async run(reportProgress) {
        const file = await filePicker.pickFile();
        if (!file) throw new TaskCancelledError();
        return { step: "preview", plan: await prepareImport(library, file, reportProgress) };
      },
      getFailureState: (error) => ({
        step: "readFailure",
        reason: error instanceof ImportFileError ? error.reason : "readFailed",
      }),
    });
  }

  function startImport(plan: ImportPlan): Promise<void> {
    return runTask({
      step: "importing",
      async run(reportProgress) {
        await importHighlights(library, plan, reportProgress);
        return { step: "result", phraseCount: plan.phraseCount };
      },
      getFailureState: (error) => ({
        step: "writeFailure",
        plan,
        isStorageFull: isStorageFullError(error),
      }),
    });
  }

  return { state, chooseFile, startImport, cancelTask };
}
