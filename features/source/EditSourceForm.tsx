import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { FormLayout } from "@/components/shared/FormLayout";
import { AppText } from "@/components/primitives/AppText";
import type { Source } from "@/database/types";
import type { SourceFields } from "@/domain/source/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { confirmDiscardEdits } from "@/features/shell/confirmDiscardEdits";
import { useLeaveConfirmation } from "@/features/shell/useLeaveConfirmation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { RootStackParamList } from "@/navigation/types";
import { useServices } from "@/provider/ServicesContext";

import { PageImageStrip } from "./PageImageStrip";
import { SourceFormFields } from "./SourceFormFields";
import { saveSource } from "./sourceOperations";

interface EditSourceFormProps {
  source: Source;
  params: RootStackParamList["EditSource"];
}

export function EditSourceForm({ source, params }: EditSourceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { control, handleSubmit, formState } = useForm<SourceFields>({
    defaultValues: {
      bookId: source.bookId,
      text: source.text,
      pageLabel: source.pageLabel ?? "",
      comment: source.comment ?? "",
    },
  });
  const { allowLeave } = useLeaveConfirmation(formState.isDirty, () => confirmDiscardEdits(t));
  const saveMutation = useLibraryMutation(saveSource, {
    onSuccess: (savedSource) => {
      haptics.playFeedback("success");
      allowLeave();
      navigation.popTo(params.returnRoute, savedSource, { merge: true });
    },
  });
  const handleSave = handleSubmit((fields) => saveMutation.run({ ...fields, sourceId: source.id }));
  const hasImage = source.imagePaths.length > 0;

  return (
    <FormLayout
      submitButton={
        <Button
          label={t("sources.form.save")}
          isLoading={saveMutation.isRunning}
          onPress={handleSave}
        />
      }
    >
      <PageImageStrip imagePaths={source.imagePaths}>
        <AppText variant="metadata" color="textTertiary">
          {t("sources.form.editHint")}
        </AppText>
      </PageImageStrip>
      <SourceFormFields
        control={control}
        routeName="EditSource"
        newBookId={params.newBookId}
        hasImage={hasImage}
      />
    </FormLayout>
  );
}
