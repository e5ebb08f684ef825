import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { ProgressView } from "@/components/shared/ProgressView";
import { StatusView } from "@/components/shared/StatusView";

import { RestorePreviewView } from "./RestorePreviewView";
import { RestoreResultView } from "./RestoreResultView";
import { useRestoreFlow } from "./useRestoreFlow";

export function RestoreFlow(): ReactElement {
  const { t } = useTranslation();
  const { state, chooseFile, startRestore, cancelTask } = useRestoreFlow();
  const chooseFileButton = <Button label={t("backup.restore.chooseFile")} onPress={chooseFile} />;

  switch (state.step) {
    case "explanation":
      return (
        <>
          <StatusView
            graphic="refresh-outline"
            title={t("backup.restore.introTitle")}
            message={t("backup.restore.introMessage")}
          />
          <BottomBar>{chooseFileButton}</BottomBar>
        </>
      );
    case "checking":
    case "restoring":
      return (
        <ProgressView
          icon="refresh-outline"
          title={t(`backup.restore.${state.step}`)}
          progress={state.progress}
          onCancel={cancelTask}
        />
      );
    case "preview":
      return (
        <RestorePreviewView
          preview={state.prepared.preview}
          onConfirm={() => startRestore(state.prepared)}
          onChooseFile={chooseFile}
        />
      );
    case "failure":
      return (
        <StatusView
          graphic="alert-circle-outline"
          title={t(`backup.restore.failure.${state.cause}.title`)}
          message={t(`backup.restore.failure.${state.cause}.message`)}
        >
          {chooseFileButton}
        </StatusView>
      );
    case "result":
      return <RestoreResultView counts={state.counts} />;
  }
}
