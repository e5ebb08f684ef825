import { useState } from "react";

import type { ExportFormat } from "@/domain/export/types";
import { isStorageFullError } from "@/features/library/isStorageFullError";
import { useLibrary } from "@/features/library/LibraryContext";
import { TaskCancelledError } from "@/features/task/taskControl";
import { useLongTask } from "@/features/task/useLongTask";
import { useLanguage } from "@/i18n/useLanguage";
import { useServices } from "@/provider/ServicesContext";

import { exportPhrases } from "./exportPhrases";

type ExportState =
  | { step: "options" }
  | { step: "exporting"; progress: number }
  | { step: "failure"; isStorageFull: boolean }
  | { step: "result"; fileName: string };

interface ExportFlowControls {
  state: ExportState;
  startExport: () => Promise<void>;
  cancelTask: () => void;
}

export function useExportFlow(format: ExportFormat, bookId?: string): ExportFlowControls {
  const library = useLibrary();
  const language = useLanguage();
  const { filePicker, haptics } = useServices();
  const { progress, runTask, cancelTask } = useLongTask();
  const [state, setState] = useState<ExportState>({ step: "options" });

  async function startExport(): Promise<void> {
    const outcome = await runTask(async (reportProgress) => {
      const directory = await filePicker.pickDirectory();
      if (!directory) throw new TaskCancelledError();
      return exportPhrases(library, { bookId, format, language, directory }, reportProgress);
    });
    if (outcome.status === "succeeded") {
      haptics.playFeedback("success");
      setState({ step: "result", fileName: outcome.result });
    }
    if (outcome.status === "failed") {
      setState({ step: "failure", isStorageFull: isStorageFullError(outcome.error) });
    }
  }

  return {
    state: progress === null ? state : { step: "exporting", progress },
    startExport,
    cancelTask,
  };
}
