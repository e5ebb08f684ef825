import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { ProgressView } from "@/components/shared/ProgressView";
import { RetryView } from "@/components/shared/RetryView";
import { StatusView } from "@/components/shared/StatusView";
import type { ExportFormat } from "@/domain/export/types";
import { QueryView } from "@/features/library/QueryView";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { ExportOptions } from "./ExportOptions";
import { useExportFlow } from "./useExportFlow";
import { useExportSummary } from "./useExportSummary";

interface ExportFlowProps {
  /** Absent for the whole library. */
  bookId?: string;
}

export function ExportFlow({ bookId }: ExportFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [format, setFormat] = useState<ExportFormat>("markdown");
  const summaryQuery = useExportSummary(bookId);
  const { state, startExport, cancelTask } = useExportFlow(format, bookId);

  switch (state.step) {
    case "options":
      return (
        <QueryView query={summaryQuery}>
          {(summary) => (
            <ExportOptions
              {...summary}
              selectedFormat={format}
              onSelectFormat={setFormat}
              onConfirm={startExport}
            />
          )}
        </QueryView>
      );
    case "exporting":
      return (
        <ProgressView
          icon="share-outline"
          title={t("export.progress")}
          progress={state.progress}
          onCancel={cancelTask}
        />
      );
    case "failure":
      return (
        <RetryView
          title={t("export.failure.title")}
          message={t(state.isStorageFull ? "common.storageFull" : "export.failure.message")}
          onRetry={startExport}
        />
      );
    case "result":
      return (
        <>
          <StatusView
            graphic="checkmark-circle-outline"
            title={t("export.result.title")}
            message={t("export.result.message", { fileName: state.fileName })}
          />
          <BottomBar>
            <Button label={t("common.done")} onPress={() => navigation.goBack()} />
          </BottomBar>
        </>
      );
  }
}
