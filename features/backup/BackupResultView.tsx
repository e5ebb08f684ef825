import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { StatusView } from "@/components/shared/StatusView";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { ContentCountList } from "./ContentCountList";
import type { BackupResult } from "./createBackup";

export function BackupResultView({ fileName, counts }: BackupResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <StatusView
        graphic="checkmark-circle-outline"
        title={t("backup.create.resultTitle")}
        message={t("backup.create.resultMessage", { fileName })}
      >
        {counts.missingImageCount > 0 && (
          <NoticeBanner
            tone="warning"
            message={t("backup.create.missingImages", { count: counts.missingImageCount })}
          />
        )}
        <ContentCountList counts={counts} />
      </StatusView>
      <BottomBar>
        <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      </BottomBar>
    </>
  );
}
