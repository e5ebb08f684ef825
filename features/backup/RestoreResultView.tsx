import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusView } from "@/components/shared/StatusView";
import type { ContentCounts } from "@/database/backup/countContents";
import { ShowPhrasesBar } from "@/features/phrase/ShowPhrasesBar";

import { ContentCountList } from "./ContentCountList";

export function RestoreResultView({ counts }: { counts: ContentCounts }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <StatusView
        graphic="checkmark-circle-outline"
        title={t("backup.restore.resultTitle")}
        message={t("backup.restore.resultMessage")}
      >
        <ContentCountList counts={counts} />
      </StatusView>
      <ShowPhrasesBar />
    </>
  );
}
