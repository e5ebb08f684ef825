import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { ColorDot } from "@/components/primitives/ColorDot";
import { OptionRow } from "@/components/shared/OptionRow";
import { toggleItem } from "@/domain/toggleItem";
import { FormSheet, useReportUnsavedEdits } from "@/features/shell/FormSheet";
import { spacing } from "@/theme";

import { TagForm } from "./TagForm";
import { useTags } from "./useTags";

interface TagPickerProps {
  header: ReactNode;
  initialTagIds: readonly string[];
  saveLabel: string;
  isSaving: boolean;
  onSave: (tagIds: readonly string[]) => void;
}

/** The content of a `FormSheet` that chooses tags for one or more phrases. */
export function TagPicker({
  header,
  initialTagIds,
  saveLabel,
  isSaving,
  onSave,
}: TagPickerProps): ReactElement {
  const { t } = useTranslation();
  const tags = useTags();
  const listRef = useRef<FlatList>(null);
  const [tagIds, setTagIds] = useState(initialTagIds);
  const [newTagStep, setNewTagStep] = useState<"none" | "editing" | "saved">("none");
  useReportUnsavedEdits(tags.some(({ id }) => tagIds.includes(id) !== initialTagIds.includes(id)));

  function handleTagSaved(tagId: string): void {
    setTagIds([...tagIds, tagId]);
    setNewTagStep("saved");
  }

  function scrollToNewTag(_width: number, contentHeight: number): void {
    if (newTagStep === "saved") listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  return (
    <>
      <View style={styles.header}>{header}</View>
      <FlatList
        ref={listRef}
        data={tags}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={() => listRef.current?.flashScrollIndicators()}
        onContentSizeChange={scrollToNewTag}
        renderItem={({ item: tag }) => (
          <OptionRow
            role="checkbox"
            label={tag.name}
            leading={<ColorDot color={tag.color} />}
            isChecked={tagIds.includes(tag.id)}
            onPress={() => setTagIds(toggleItem(tagIds, tag.id))}
          />
        )}
      />
      <View style={styles.footer}>
        <Button
          variant="link"
          icon="add"
          label={t("tags.newTag")}
          onPress={() => setNewTagStep("editing")}
          style={styles.newTag}
        />
        <Button label={saveLabel} isLoading={isSaving} onPress={() => onSave(tagIds)} />
      </View>
      <FormSheet isVisible={newTagStep === "editing"} onDismiss={() => setNewTagStep("none")}>
        <TagForm onSaved={handleTagSaved} />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  newTag: { alignSelf: "flex-start" },
});
