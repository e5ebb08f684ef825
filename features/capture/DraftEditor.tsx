import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { BusyOverlay } from "@/components/shared/BusyOverlay";
import { FormLayout } from "@/components/shared/FormLayout";
import { isBlankDraft } from "@/domain/source/isBlankDraft";
import type { Draft } from "@/domain/source/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useLeaveConfirmation } from "@/features/shell/useLeaveConfirmation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { SourceFormFields } from "@/features/source/SourceFormFields";
import { createSourceFromDraft } from "@/features/source/sourceOperations";
import type { RootStackParamList } from "@/navigation/types";
import { useServices } from "@/provider/ServicesContext";
import { requestConfirmation } from "@/stores/dialogStore";

import { discardDraft } from "./draftOperations";
import { PageTools } from "./PageTools";
import { PasteTool } from "./PasteTool";
import { useDraftForm } from "./useDraftForm";
import { usePageActions } from "./usePageActions";

interface DraftEditorProps {
  initialDraft: Draft;
  params: RootStackParamList["SourceEditor"];
}

export function DraftEditor({ initialDraft, params }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const draftForm = useDraftForm(initialDraft);
  const { form, draft, revision, isRecognizing, getCurrentDraft } = draftForm;
  const pageActions = usePageActions(draftForm, params.capturedPhoto);
  const discardMutation = useLibraryMutation(discardDraft, { refreshesQueries: false });

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed =
      isBlankDraft(getCurrentDraft()) ||
      (await requestConfirmation({
        title: t("capture.discard.title"),
        message: t("capture.discard.message"),
        confirmLabel: t("common.discard"),
        dismissLabel: t("common.keepEditing"),
      }));
    if (isConfirmed) await discardMutation.run(getCurrentDraft());
    return isConfirmed;
  }

  const { allowLeave } = useLeaveConfirmation(true, confirmDiscard);
  const saveMutation = useLibraryMutation(createSourceFromDraft, {
    onSuccess: (savedSource) => {
      haptics.playFeedback("success");
      allowLeave();
      navigation.replace("SelectPhrases", savedSource);
    },
  });
  const handleSave = form.handleSubmit(() => saveMutation.run(getCurrentDraft()));
  const hasImage = draft.pages.length > 0;

  return (
    <>
      <FormLayout
        submitButton={
          <Button
            label={t("sources.form.save")}
            isDisabled={isRecognizing}
            isLoading={saveMutation.isRunning}
            onPress={handleSave}
          />
        }
      >
        {hasImage ? (
          <PageTools draftForm={draftForm} actions={pageActions} />
        ) : (
          <PasteTool draftForm={draftForm} />
        )}
        <SourceFormFields
          control={form.control}
          routeName="SourceEditor"
          newBookId={params.newBookId}
          hasImage={hasImage}
          revision={revision}
        />
      </FormLayout>
      {pageActions.isStoringImage && <BusyOverlay label={t("capture.processing")} />}
    </>
  );
}
