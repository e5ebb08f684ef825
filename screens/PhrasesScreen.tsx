import { useState, type ReactElement } from "react";

import { Screen } from "@/components/shared/Screen";
import { AddSourceSheet } from "@/features/capture/AddSourceSheet";
import { useDraftRecovery } from "@/features/capture/useDraftRecovery";
import { PhraseLibrary } from "@/features/phrase/PhraseLibrary";

export function PhrasesScreen(): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  useDraftRecovery();

  return (
    <Screen>
      <PhraseLibrary onAddPage={() => setIsAdding(true)} />
      <AddSourceSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
