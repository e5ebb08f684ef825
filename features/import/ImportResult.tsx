import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { StatusView } from "@/components/shared/StatusView";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { clearPhraseFilter } from "@/stores/phraseFilterStore";

interface ImportResultProps {
  phraseCount: number;
}

export function ImportResult({ phraseCount }: ImportResultProps): ReactElement {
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
        title={t("import.result.title", { count: phraseCount })}
        message={t("import.result.message")}
      />
      <BottomBar>
        <Button label={t("import.result.showPhrases")} onPress={handleShowPhrases} />
      </BottomBar>
    </>
  );
}
