import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import { ADD_BUTTON_CLEARANCE } from "@/components/shared/AddButton";
import type { TagWithCount } from "@/database/queries/tags";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";
import { requestConfirmation } from "@/stores/dialogStore";
import { updatePhraseFilter } from "@/stores/phraseFilterStore";
import { createStylesHook } from "@/theme";

import { RestoreDefaultsButton } from "./RestoreDefaultsButton";
import { removeTag, reorderTags } from "./tagOperations";
import { TagRow } from "./TagRow";

interface TagListProps {
  storedTags: TagWithCount[];
  onEdit: (tag: TagWithCount) => void;
}

export function TagList({ storedTags, onEdit }: TagListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const reorderMutation = useLibraryMutation(reorderTags);
  const removeMutation = useLibraryMutation(removeTag);
  // Shown while the new order is being stored, so that a dropped row does not jump back.
  const [reorderedTags, setReorderedTags] = useState<TagWithCount[] | null>(null);
  const tags = reorderedTags ?? storedTags;

  async function moveTag(fromIndex: number, toIndex: number): Promise<void> {
    const nextTags = reorderItems(tags, fromIndex, toIndex);
    setReorderedTags(nextTags);
    haptics.playFeedback("selection");
    await reorderMutation.run(nextTags.map((tag) => tag.id));
    setReorderedTags(null);
  }

  async function confirmRemoval({ id, name, phraseCount }: TagWithCount): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("tags.delete.title", { name }),
      message:
        phraseCount === 0
          ? t("tags.delete.unusedMessage")
          : t("tags.delete.message", { count: phraseCount }),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) await removeMutation.run(id);
  }

  function showPhrases(tag: TagWithCount): void {
    updatePhraseFilter({ query: "", tagIds: [tag.id] });
    navigation.navigate("Tabs", { screen: "Phrases" });
  }

  return (
    <ReorderableList
      data={tags}
      style={styles.list}
      keyExtractor={(tag) => tag.id}
      onReorder={({ from, to }) => moveTag(from, to)}
      contentContainerStyle={ADD_BUTTON_CLEARANCE}
      ListFooterComponent={<RestoreDefaultsButton isListFooter />}
      renderItem={({ item: tag, index }) => (
        <TagRow
          tag={tag}
          onPress={() => showPhrases(tag)}
          onEdit={() => onEdit(tag)}
          onDelete={() => confirmRemoval(tag)}
          onMoveUp={index > 0 ? () => moveTag(index, index - 1) : undefined}
          onMoveDown={index < tags.length - 1 ? () => moveTag(index, index + 1) : undefined}
        />
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
}));
