import type { ExportFormat } from "@/domain/export/types";
import { isStorageFullError } from "@/features/library/isStorageFullError";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useTaskFlow, type RunningState } from "@/features/task/useTaskFlow";
import { useLanguage } from "@/i18n/useLanguage";
import { useServices } from "@/provider/ServicesContext";

import { exportPhrases } from "./exportPhrases";

type ExportState =
  | { step: "options" }
  | { step: "failure"; isStorageFull: boolean }
  | { step: "result"; fileName: string };

interface ExportFlowControls {
  state: ExportState | RunningState<"exporting">;
  startExport: () => Promise<void>;
  cancelTask: () => void;
}

export function useExportFlow(format: ExportFormat, bookId?: string): ExportFlowControls {
  const library = useLibrary();
  const language = useLanguage();
  const { filePicker } = useServices();
  const { state, runTask, cancelTask } = useTaskFlow<ExportState, "exporting">({ step: "options" });

  function startExport(): Promise<void> {
    return runTask({
      step: "exporting",
      async run(reportProgress) {
        const directory = await filePicker.pickDirectory();
        if (!directory) throw new TaskCancelledError();
        const request = { bookId, format, language, directory };
        return { step: "result", fileName: await exportPhrases(library, request, reportProgress) };
      },
      getFailureState: (error) => ({ step: "failure", isStorageFull: isStorageFullError(error) }),
    });
  }

  return { state, startExport, cancelTask };
}
