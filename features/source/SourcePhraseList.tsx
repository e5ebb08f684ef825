import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { TagChips } from "@/components/shared/TagChips";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { readingColumn, spacing } from "@/theme";

/** Memoised, because the list renders on every change of the selection above it. */
const SourcePhraseRow = memo(function SourcePhraseRow({
  phrase,
}: {
  phrase: PhraseItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("PhraseDetail", { phraseId: phrase.id })}
      style={styles.row}
    >
      <AppText variant="smallReading" numberOfLines={4}>
        {phrase.text}
      </AppText>
      {!phrase.rangeValid && (
        <AppText variant="metadata" color="textTertiary">
          {t("phrases.detail.passageChanged")}
        </AppText>
      )}
      {phrase.tags.length > 0 && <TagChips tags={phrase.tags} />}
    </Touchable>
  );
});

interface SourcePhraseListProps {
  phrases: readonly PhraseItem[];
  hasTextSelection?: boolean;
  /** The source itself, which scrolls above its phrases. */
  children: ReactNode;
}

export function SourcePhraseList({
  phrases,
  hasTextSelection = false,
  children,
}: SourcePhraseListProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View style={readingColumn}>
      <View style={styles.source}>{children}</View>
      {phrases.length > 0 && (
        <SectionHeading
          icon="bookmark-outline"
          title={t("sources.phrasesHeading", { count: phrases.length })}
          style={styles.heading}
        />
      )}
    </View>
  );
  return (
    <FlatList
      data={phrases}
      renderItem={({ item }) => <SourcePhraseRow phrase={item} />}
      ListHeaderComponent={header}
      // Android's default detaches off-screen views, which would end a text selection.
      removeClippedSubviews={false}
      // Android would scroll the text under the first long-press. Later it follows a dragged handle.
      scrollsChildToFocus={hasTextSelection}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  source: { gap: spacing.lg },
  heading: { paddingBottom: spacing.xxs },
  row: { ...readingColumn, gap: spacing.sm, paddingVertical: spacing.md },
});
