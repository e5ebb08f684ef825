import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { StatusView } from "@/components/shared/StatusView";
import type { ContentCounts } from "@/database/backup/countContents";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { clearPhraseFilter } from "@/stores/phraseFilterStore";

import { ContentCountList } from "./ContentCountList";

export function RestoreResultView({ counts }: { counts: ContentCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function handleShowPhrases(): void {
    clearPhraseFilter();
    navigation.popTo("Tabs", { screen: "Phrases" });
  }

  return (
    <>
      <StatusView
        graphic="checkmark-circle-outline"
        title={t("backup.restore.resultTitle")}
        message={t("backup.restore.resultMessage")}
      >
        <ContentCountList counts={counts} />
      </StatusView>
      <BottomBar>
        <Button label={t("backup.restore.showPhrases")} onPress={handleShowPhrases} />
      </BottomBar>
    </>
  );
}
