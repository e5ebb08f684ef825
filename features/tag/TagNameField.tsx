import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/shared/FormField";
import { MAX_LENGTH } from "@/domain/limits";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

import type { TagFields } from "./tagOperations";
import { useTags } from "./useTags";

interface TagNameFieldProps {
  control: Control<TagFields>;
  /** The tag being renamed, which may keep its own name. */
  tagId?: string;
  onSubmit: () => void;
}

export function TagNameField({ control, tagId, onSubmit }: TagNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const otherTags = useTags().filter((tag) => tag.id !== tagId);

  function getDuplicateMessage(name: string): string | undefined {
    const isTaken = otherTags.some((tag) => tag.normalizedName === normalizeTagName(name));
    return isTaken ? t("tags.form.duplicateName") : undefined;
  }

  return (
    <FormField
      control={control}
      name="name"
      label={t("tags.form.name")}
      maxLength={MAX_LENGTH.tagName}
      requiredMessage={t("tags.form.nameRequired")}
      getErrorMessage={getDuplicateMessage}
      autoFocus={tagId === undefined}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
