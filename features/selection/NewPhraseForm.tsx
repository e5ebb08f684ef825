import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuoteBlock } from "@/components/shared/QuoteBlock";
import { isSameRange } from "@/domain/text/isSameRange";
import type { TextRange } from "@/domain/text/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { createPhrase } from "@/features/phrase/phraseOperations";
import { PhraseTagsForm } from "@/features/phrase/PhraseTagsForm";
import type { SourceContents } from "@/features/source/useSourceContents";
import { TagPicker } from "@/features/tag/TagPicker";

interface NewPhraseFormProps {
  contents: SourceContents;
  range: TextRange;
  onSaved: () => void;
}

/** Tags and saves `range`. When a phrase already has that range, it edits that phrase's tags. */
export function NewPhraseForm({
  contents: { source, anchoredPhrases },
  range,
  onSaved,
}: NewPhraseFormProps): ReactElement {
  const { t } = useTranslation();
  const createMutation = useLibraryMutation(createPhrase, { onSuccess: onSaved });
  const header = <QuoteBlock text={source.text.slice(range.start, range.end)} isPreview />;
  const existingPhrase = anchoredPhrases.find((phrase) => isSameRange(phrase, range));

  if (existingPhrase)
    return <PhraseTagsForm phraseIds={[existingPhrase.id]} header={header} onSaved={onSaved} />;
  return (
    <TagPicker
      header={header}
      initialTagIds={[]}
      saveLabel={t("sources.select.savePhrase")}
      isSaving={createMutation.isRunning}
      onSave={(tagIds) => createMutation.run({ sourceId: source.id, range, tagIds })}
    />
  );
}
