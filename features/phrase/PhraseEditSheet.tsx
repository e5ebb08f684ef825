import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuoteBlock } from "@/components/shared/QuoteBlock";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { MAX_LENGTH } from "@/domain/limits";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { FormSheet } from "@/features/shell/FormSheet";
import { TextEditForm } from "@/features/shell/TextEditForm";

import { savePhraseNote, savePhraseText } from "./phraseOperations";
import { PhraseTagsForm } from "./PhraseTagsForm";

export type PhraseField = "text" | "tags" | "note";

interface PhraseEditSheetProps {
  phrase: PhraseItem;
  /** Null hides the sheet. */
  field: PhraseField | null;
  onClose: () => void;
}

export function PhraseEditSheet({ phrase, field, onClose }: PhraseEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveTextMutation = useLibraryMutation(savePhraseText, { onSuccess: onClose });
  const saveNoteMutation = useLibraryMutation(savePhraseNote, { onSuccess: onClose });

  return (
    <FormSheet isVisible={field !== null} onDismiss={onClose}>
      {field === "tags" && (
        <PhraseTagsForm
          phraseIds={[phrase.id]}
          header={<QuoteBlock text={phrase.text} isPreview />}
          onSaved={onClose}
        />
      )}
      {field === "text" && (
        <TextEditForm
          label={t("phrases.detail.text")}
          initialText={phrase.text}
          maxLength={MAX_LENGTH.phraseText}
          requiredMessage={t("phrases.detail.textRequired")}
          hint={t("phrases.detail.textHint")}
          textVariant="reading"
          onSave={(text) => saveTextMutation.run({ phraseId: phrase.id, text })}
        />
      )}
      {field === "note" && (
        <TextEditForm
          label={t("phrases.detail.note")}
          initialText={phrase.note ?? ""}
          maxLength={MAX_LENGTH.note}
          placeholder={t("phrases.detail.notePlaceholder")}
          onSave={(note) => saveNoteMutation.run({ phraseId: phrase.id, note })}
        />
      )}
    </FormSheet>
  );
}
