import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { SheetBody } from "@/components/shared/SheetBody";
import type { Tag } from "@/database/types";
import { getNewTagColor } from "@/domain/tag/tagColors";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useReportUnsavedEdits } from "@/features/shell/FormSheet";

import { TagColorPicker } from "./TagColorPicker";
import { TagNameField } from "./TagNameField";
import { saveTag, type TagFields } from "./tagOperations";
import { useTags } from "./useTags";

interface TagFormProps {
  /** Absent for a new tag. */
  tag?: Tag;
  onSaved: (tagId: string) => void;
}

export function TagForm({ tag, onSaved }: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const usedColors = useTags().map(({ color }) => color);
  const { control, handleSubmit, formState } = useForm<TagFields>({
    defaultValues: { name: tag?.name ?? "", color: tag?.color ?? getNewTagColor(usedColors) },
  });
  const { field: colorField } = useController({ control, name: "color" });
  const saveMutation = useLibraryMutation(saveTag, { onSuccess: onSaved });
  const handleSave = handleSubmit((fields) => saveMutation.run({ ...fields, id: tag?.id }));
  useReportUnsavedEdits(formState.isDirty);

  return (
    <SheetBody
      title={tag ? t("tags.form.editTitle") : t("tags.newTag")}
      footer={
        <Button
          label={t("tags.form.save")}
          isLoading={saveMutation.isRunning}
          onPress={handleSave}
        />
      }
      isPadded
    >
      <TagNameField control={control} tagId={tag?.id} onSubmit={handleSave} />
      <TagColorPicker selectedColor={colorField.value} onSelect={colorField.onChange} />
    </SheetBody>
  );
}
