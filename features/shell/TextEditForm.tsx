import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { FormField } from "@/components/shared/FormField";
import { SheetBody } from "@/components/shared/SheetBody";

import { useReportUnsavedEdits } from "./FormSheet";

interface TextEditFormProps {
  label: string;
  initialText: string;
  maxLength: number;
  onSave: (text: string) => Promise<void>;
  hint?: string;
  placeholder?: string;
  requiredMessage?: string;
  textVariant?: "body" | "reading";
}

/** The content of a `FormSheet` that edits one multiline text. */
export function TextEditForm({
  label,
  initialText,
  onSave,
  hint,
  ...fieldProps
}: TextEditFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: initialText } });
  useReportUnsavedEdits(formState.isDirty);

  const saveButton = (
    <Button
      label={t("common.save")}
      isLoading={formState.isSubmitting}
      onPress={handleSubmit(({ text }) => onSave(text))}
    />
  );
  return (
    <SheetBody title={label} footer={saveButton} isPadded>
      <FormField
        control={control}
        name="text"
        label={label}
        isLabelHidden
        multilineHeight={152}
        autoFocus
        {...fieldProps}
      />
      {hint !== undefined && (
        <AppText variant="metadata" color="textTertiary">
          {hint}
        </AppText>
      )}
    </SheetBody>
  );
}
