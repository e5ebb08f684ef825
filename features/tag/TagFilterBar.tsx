import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/primitives/Pill";
import type { Tag } from "@/database/types";
import { toggleItem } from "@/domain/toggleItem";
import { size, spacing } from "@/theme";

interface TagFilterBarProps {
  tags: readonly Tag[];
  selectedTagIds: readonly string[];
  onChange: (tagIds: readonly string[]) => void;
}

export function TagFilterBar({ tags, selectedTagIds, onChange }: TagFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Tag>>(null);
  const lastSelectedIndex = tags.findIndex((tag) => tag.id === selectedTagIds.at(-1));

  // The Tags tab can select a tag that is off screen, and "Clear filters" can select "All".
  useEffect(() => {
    if (lastSelectedIndex === -1) listRef.current?.scrollToOffset({ offset: 0, animated: true });
    else
      void listRef.current?.scrollToIndex({
        index: lastSelectedIndex,
        viewPosition: 0.5,
        animated: true,
      });
  }, [lastSelectedIndex]);

  return (
    <View style={styles.bar}>
      <FlashList
        ref={listRef}
        horizontal
        data={tags}
        keyExtractor={(tag) => tag.id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.item}
        ListHeaderComponent={
          <Pill
            label={t("tags.filterAll")}
            isSelected={selectedTagIds.length === 0}
            onPress={() => onChange([])}
          />
        }
        renderItem={({ item: tag }) => (
          <View style={styles.item}>
            <Pill
              label={tag.name}
              dotColor={tag.color}
              isSelected={selectedTagIds.includes(tag.id)}
              onPress={() => onChange(toggleItem(selectedTagIds, tag.id))}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touchTarget },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  item: { paddingRight: spacing.sm, paddingVertical: spacing.xxs },
});
