import type { ReactElement } from "react";
import { Animated, ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { QuoteBlock } from "@/components/shared/QuoteBlock";
import { TagChips } from "@/components/shared/TagChips";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { BookCard } from "@/features/book/BookCard";
import { readingColumn, spacing } from "@/theme";
import { useTransitionProgress } from "@/theme/motion";

export function ReviewCard({ phrase }: { phrase: PhraseItem }): ReactElement {
  const opacity = useTransitionProgress(true);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Animated.View style={[styles.card, { opacity }]}>
        <QuoteBlock text={phrase.text} />
        {phrase.note !== null && <AppText color="textSecondary">{phrase.note}</AppText>}
        {phrase.tags.length > 0 && <TagChips tags={phrase.tags} />}
        {phrase.book && <BookCard book={phrase.book} pageLabel={phrase.pageLabel} />}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...readingColumn, flexGrow: 1, justifyContent: "center", paddingVertical: spacing.xl },
  card: { gap: spacing.xl },
});
