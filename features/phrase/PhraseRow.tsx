import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { CheckCircle } from "@/components/shared/CheckCircle";
import { MenuButton } from "@/components/shared/MenuButton";
import type { MenuItem } from "@/components/shared/PopupMenu";
import { TagChips } from "@/components/shared/TagChips";
import type { PhraseFilter, PhraseSearchResult } from "@/database/queries/searchPhrases";
import { formatDate, formatPageLabel, joinMetadata } from "@/i18n/formatters";
import { createStylesHook, spacing, tintColor } from "@/theme";

import { PhraseMatchText } from "./PhraseMatchText";

const MAX_CHIP_COUNT = 4;

interface PhraseRowProps {
  phrase: PhraseSearchResult;
  filter: PhraseFilter;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  menuItems: readonly MenuItem[];
  onPress: () => void;
  onLongPress: () => void;
}

export function PhraseRow({
  phrase,
  filter,
  isSelected,
  menuItems,
  onPress,
  onLongPress,
}: PhraseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const bookTitle = filter.bookId ? null : phrase.book?.title;
  const location = joinMetadata(bookTitle, formatPageLabel(t, phrase.pageLabel));

  return (
    <>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.row, isSelected && styles.selected]}
      >
        <PhraseMatchText
          text={phrase.text}
          query={filter.query ?? ""}
          matchedSourceText={phrase.matchedSourceText}
        />
        <View style={styles.details}>
          <AppText variant="metadata" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
            {location || formatDate(t, phrase.createdAt, "short")}
          </AppText>
          {phrase.tags.length > 0 && <TagChips tags={phrase.tags} maxCount={MAX_CHIP_COUNT} />}
        </View>
        {isSelecting && (
          <View style={styles.check}>
            <CheckCircle isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {/* A sibling of the row, because screen readers cannot reach a nested button. */}
      {!isSelecting && (
        <View style={styles.menu}>
          <MenuButton label={t("phrases.list.rowActions")} items={menuItems} isInRow />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: spacing.sm, padding: spacing.lg },
  selected: { backgroundColor: tintColor(colors.primary, 0.07) },
  details: { gap: spacing.sm, paddingRight: spacing.xxl },
  check: { position: "absolute", right: spacing.lg, bottom: spacing.md + spacing.xxs },
  menu: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
}));
