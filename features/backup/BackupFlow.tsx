import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { ProgressView } from "@/components/shared/ProgressView";
import { RetryView } from "@/components/shared/RetryView";
import { StatusView } from "@/components/shared/StatusView";

import { BackupResultView } from "./BackupResultView";
import { useBackupFlow } from "./useBackupFlow";
import { useLastBackupLabel } from "./useLastBackupLabel";

export function BackupFlow(): ReactElement {
  const { t } = useTranslation();
  const { state, startBackup, cancelTask } = useBackupFlow();
  const lastBackupLabel = useLastBackupLabel();

  switch (state.step) {
    case "explanation":
      return (
        <>
          <StatusView
            graphic="archive-outline"
            title={t("backup.create.introTitle")}
            message={t("backup.create.introMessage")}
          >
            <AppText variant="label" color="textTertiary" isCentered>
              {lastBackupLabel}
            </AppText>
          </StatusView>
          <BottomBar>
            <Button label={t("backup.create.chooseDirectory")} onPress={startBackup} />
          </BottomBar>
        </>
      );
    case "saving":
      return (
        <ProgressView
          icon="archive-outline"
          title={t("backup.create.progress")}
          progress={state.progress}
          onCancel={cancelTask}
        />
      );
    case "failure":
      return (
        <RetryView
          title={t(`backup.create.failure.${state.cause}.title`)}
          message={t(`backup.create.failure.${state.cause}.message`)}
          onRetry={startBackup}
        />
      );
    case "result":
      return <BackupResultView {...state.result} />;
  }
}
