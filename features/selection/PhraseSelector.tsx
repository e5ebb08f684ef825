import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/primitives/AppText";
import { QuoteBlock } from "@/components/shared/QuoteBlock";
import { isSameRange } from "@/domain/text/isSameRange";
import type { TextRange } from "@/domain/text/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { reselectPhrase } from "@/features/phrase/phraseOperations";
import { FormSheet } from "@/features/shell/FormSheet";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { SourcePhraseList } from "@/features/source/SourcePhraseList";
import type { SourceContents } from "@/features/source/useSourceContents";
import { useServices } from "@/provider/ServicesContext";
import { clearPhraseFilter } from "@/stores/phraseFilterStore";
import { showErrorToast } from "@/stores/toastStore";

import { NewPhraseForm } from "./NewPhraseForm";
import { SelectableText } from "./SelectableText";
import { SelectionBar } from "./SelectionBar";

interface PhraseSelectorProps {
  contents: SourceContents;
  /** The phrase that takes the next selection as its new range. */
  reselectedPhraseId?: string;
  notice: ReactNode;
}

export function PhraseSelector({
  contents,
  reselectedPhraseId,
  notice,
}: PhraseSelectorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { source, phrases, anchoredPhrases } = contents;
  const [selection, setSelection] = useState<TextRange | null>(null);
  const [confirmedRange, setConfirmedRange] = useState<TextRange | null>(null);
  const [selectionViewKey, setSelectionViewKey] = useState(0);
  const reselectMutation = useLibraryMutation(reselectPhrase, { onSuccess: navigation.goBack });
  const reselectedPhrase = phrases.find((phrase) => phrase.id === reselectedPhraseId);

  function handleConfirm(range: TextRange): void {
    // Only a remount clears the native selection, whose handles would float above the sheet.
    setSelectionViewKey(selectionViewKey + 1);
    setSelection(null);
    if (!reselectedPhrase) {
      setConfirmedRange(range);
    } else if (anchoredPhrases.some((phrase) => isSameRange(phrase, range))) {
      showErrorToast(t("sources.select.alreadyPhrase"));
    } else {
      void reselectMutation.run({ phraseId: reselectedPhrase.id, sourceId: source.id, range });
    }
  }

  function handleSaved(): void {
    haptics.playFeedback("success");
    setConfirmedRange(null);
    // An earlier search would hide the new phrase after Done.
    clearPhraseFilter();
  }

  return (
    <>
      <SourcePhraseList phrases={phrases} hasTextSelection={selection !== null}>
        {notice}
        {reselectedPhrase && (
          <>
            <AppText variant="label" color="textSecondary">
              {t("sources.select.reselectHint")}
            </AppText>
            <QuoteBlock text={reselectedPhrase.text} isPreview />
          </>
        )}
        <SelectableText
          key={selectionViewKey}
          text={source.text}
          highlightRanges={anchoredPhrases}
          selection={selection}
          onSelectionChange={setSelection}
        />
      </SourcePhraseList>
      <SelectionBar
        source={source}
        selection={selection}
        isReselecting={reselectedPhrase !== undefined}
        onConfirm={handleConfirm}
      />
      <FormSheet isVisible={confirmedRange !== null} onDismiss={() => setConfirmedRange(null)}>
        {confirmedRange && (
          <NewPhraseForm contents={contents} range={confirmedRange} onSaved={handleSaved} />
        )}
      </FormSheet>
    </>
  );
}
