import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { DraftEditor } from "@/features/capture/DraftEditor";
import { useStoredDraft } from "@/features/capture/useStoredDraft";
import { QueryView } from "@/features/library/QueryView";
import { CancelHeader } from "@/features/shell/CancelHeader";
import type { ScreenProps } from "@/navigation/types";

export function SourceEditorScreen({ route }: ScreenProps<"SourceEditor">): ReactElement {
  const { t } = useTranslation();
  const draftQuery = useStoredDraft();
  const isTyped = draftQuery.data?.kind === "typed";
  return (
    <Screen>
      <CancelHeader title={isTyped ? t("capture.editor.typedTitle") : t("capture.editor.title")} />
      <QueryView query={draftQuery}>
        {(draft) => <DraftEditor key={draft.id} initialDraft={draft} params={route.params} />}
      </QueryView>
    </Screen>
  );
}
