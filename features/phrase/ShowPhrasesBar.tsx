import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { clearPhraseFilter } from "@/stores/phraseFilterStore";

/** Ends an import or a restore in the unfiltered phrase list. */
export function ShowPhrasesBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function handlePress(): void {
    clearPhraseFilter();
    navigation.popTo("Tabs", { screen: "Phrases" });
  }

  return (
    <BottomBar>
      <Button label={t("phrases.list.show")} onPress={handlePress} />
    </BottomBar>
  );
}
