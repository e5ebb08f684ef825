import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { CommentCard } from "@/components/shared/CommentCard";
import { QuoteBlock } from "@/components/shared/QuoteBlock";
import { TagChips } from "@/components/shared/TagChips";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { BookCard } from "@/features/book/BookCard";
import { formatDate, formatPageLabel, joinMetadata } from "@/i18n/formatters";
import { spacing } from "@/theme";

import type { PhraseField } from "./PhraseEditSheet";

interface PhraseSummaryProps {
  phrase: PhraseItem;
  onEdit: (field: PhraseField) => void;
}

export function PhraseSummary({ phrase, onEdit }: PhraseSummaryProps): ReactElement {
  const { t } = useTranslation();
  const savedDate = t("phrases.detail.saved", { date: formatDate(t, phrase.createdAt, "long") });

  return (
    <View style={styles.summary}>
      <QuoteBlock text={phrase.text} />
      <TagChips tags={phrase.tags}>
        <Button
          variant="link"
          icon="add"
          label={t("phrases.detail.addTag")}
          onPress={() => onEdit("tags")}
          style={[styles.inlineLink, styles.addTag]}
        />
      </TagChips>
      <View style={styles.dateRow}>
        <AppText variant="metadata" color="textTertiary" style={styles.date}>
          {joinMetadata(savedDate, phrase.book ? null : formatPageLabel(t, phrase.pageLabel))}
        </AppText>
        {phrase.note === null && (
          <Button
            variant="link"
            label={t("phrases.detail.addNote")}
            onPress={() => onEdit("note")}
            style={styles.inlineLink}
          />
        )}
      </View>
      {phrase.note !== null && (
        <CommentCard
          label={t("phrases.detail.note")}
          text={phrase.note}
          onEdit={() => onEdit("note")}
        />
      )}
      {phrase.book && <BookCard book={phrase.book} pageLabel={phrase.pageLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  // The touch target overlaps the gaps, so that it does not make its line taller.
  inlineLink: { marginVertical: -spacing.md },
  addTag: { marginHorizontal: -spacing.xs },
  dateRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  date: { flex: 1 },
});
