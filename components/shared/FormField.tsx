import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/primitives/TextField";
import { useTextAttributesKey } from "@/components/primitives/useTextAttributesKey";
import { sanitizeText } from "@/domain/text/sanitizeText";

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "ref" | "initialText" | "onChangeText" | "errorMessage"
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Checked on save, because the input's own `maxLength` truncates a paste silently. */
  maxLength: number;
  /** Makes the field required. */
  requiredMessage?: string;
  /** A further rule. Returns the message when `text` breaks it. */
  getErrorMessage?: (text: string) => string | undefined;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  requiredMessage,
  getErrorMessage,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const textAttributesKey = useTextAttributesKey();

  function validateText(text: string): string | undefined {
    const length = sanitizeText(text).trim().length;
    if (length === 0) return requiredMessage;
    if (length > maxLength) return t("common.tooLong", { maxLength, length });
    return getErrorMessage?.(text);
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <TextField
      key={textAttributesKey}
      ref={ref}
      initialText={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
