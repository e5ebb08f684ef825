import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "@/components/shared/AddButton";
import { Screen } from "@/components/shared/Screen";
import { AddSourceSheet } from "@/features/capture/AddSourceSheet";
import { useDraftRecovery } from "@/features/capture/useDraftRecovery";
import { PhraseLibrary } from "@/features/phrase/PhraseLibrary";

export function PhrasesScreen(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  useDraftRecovery();

  return (
    <Screen>
      <PhraseLibrary />
      <AddButton label={t("capture.addPage")} onPress={() => setIsAdding(true)} />
      <AddSourceSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
