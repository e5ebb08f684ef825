import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { ProgressView } from "@/components/shared/ProgressView";
import { RetryView } from "@/components/shared/RetryView";
import { StatusView } from "@/components/shared/StatusView";

import { ImportExplanation } from "./ImportExplanation";
import { ImportPreview } from "./ImportPreview";
import { ImportResult } from "./ImportResult";
import { MAX_FILE_MEGABYTES } from "./prepareImport";
import { useImportFlow } from "./useImportFlow";

export function ImportFlow(): ReactElement {
  const { t } = useTranslation();
  const { state, chooseFile, startImport, cancelTask } = useImportFlow();

  switch (state.step) {
    case "explanation":
      return <ImportExplanation onChooseFile={chooseFile} />;
    case "reading":
    case "importing":
      return (
        <ProgressView
          icon="download-outline"
          title={t(`import.progress.${state.step}`)}
          progress={state.progress}
          onCancel={cancelTask}
        />
      );
    case "readFailure":
      return (
        <StatusView
          graphic="alert-circle-outline"
          title={t(`import.failure.${state.reason}.title`)}
          message={t(`import.failure.${state.reason}.message`, {
            maxMegabytes: MAX_FILE_MEGABYTES,
          })}
        >
          <Button label={t("import.chooseAnotherFile")} onPress={chooseFile} />
        </StatusView>
      );
    case "preview":
      return (
        <ImportPreview
          plan={state.plan}
          onConfirm={() => startImport(state.plan)}
          onChooseFile={chooseFile}
        />
      );
    case "writeFailure":
      return (
        <RetryView
          title={t("import.failure.writeFailed.title")}
          message={t(
            state.isStorageFull ? "common.storageFull" : "import.failure.writeFailed.message",
          )}
          onRetry={() => startImport(state.plan)}
        />
      );
    case "result":
      return <ImportResult phraseCount={state.phraseCount} />;
  }
}
