import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listSharedTagIds } from "@/database/queries/phraseTags";
import { QueryView } from "@/features/library/QueryView";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { TagPicker } from "@/features/tag/TagPicker";

import { savePhraseTags } from "./phraseOperations";

interface PhraseTagsFormProps {
  phraseIds: readonly string[];
  header: ReactNode;
  onSaved: () => void;
}

export function PhraseTagsForm({ phraseIds, header, onSaved }: PhraseTagsFormProps): ReactElement {
  const { t } = useTranslation();
  const tagIdsQuery = useLibraryQuery(["sharedTagIds", phraseIds], (handle) =>
    listSharedTagIds(handle, phraseIds),
  );
  const saveMutation = useLibraryMutation(savePhraseTags, { onSuccess: onSaved });

  return (
    <QueryView query={tagIdsQuery} skeleton={null}>
      {(sharedTagIds) => (
        <TagPicker
          header={header}
          initialTagIds={sharedTagIds}
          saveLabel={t("phrases.actions.saveTags")}
          isSaving={saveMutation.isRunning}
          onSave={(tagIds) => saveMutation.run({ phraseIds, tagIds })}
        />
      )}
    </QueryView>
  );
}
