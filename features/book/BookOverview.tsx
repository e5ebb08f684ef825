import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { CommentCard } from "@/components/shared/CommentCard";
import { MAX_LENGTH } from "@/domain/limits";
import { getDisplayWidth } from "@/domain/text/getDisplayWidth";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { FormSheet } from "@/features/shell/FormSheet";
import { TextEditForm } from "@/features/shell/TextEditForm";
import { joinMetadata } from "@/i18n/formatters";
import { spacing } from "@/theme";

import { BookCover } from "./BookCover";
import { saveBookComment } from "./bookOperations";
import type { BookContents } from "./useBookContents";

const MAX_LARGE_TITLE_WIDTH = 40;

export function BookOverview({
  contents: { book, pages, phraseCount },
}: {
  contents: BookContents;
}): ReactElement {
  const { t } = useTranslation();
  const [isEditingComment, setIsEditingComment] = useState(false);
  const saveCommentMutation = useLibraryMutation(saveBookComment, {
    onSuccess: () => setIsEditingComment(false),
  });
  const titleVariant =
    getDisplayWidth(book.title) > MAX_LARGE_TITLE_WIDTH ? "bookTitle" : "largeBookTitle";

  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <BookCover book={book} width={92} />
        <View style={styles.texts}>
          <AppText role="heading" variant={titleVariant} numberOfLines={6}>
            {book.title}
          </AppText>
          {book.author !== null && (
            <AppText color="textSecondary" numberOfLines={2}>
              {book.author}
            </AppText>
          )}
          {book.publisher !== null && (
            <AppText variant="metadata" color="textTertiary" numberOfLines={2}>
              {book.publisher}
            </AppText>
          )}
          <AppText variant="metadata" color="textTertiary">
            {joinMetadata(
              t("common.phraseCount", { count: phraseCount }),
              pages.length > 0 ? t("common.pageCount", { count: pages.length }) : null,
            )}
          </AppText>
        </View>
      </View>
      <CommentCard
        label={t("books.detail.comment")}
        text={book.comment ?? t("books.detail.addComment")}
        isPlaceholder={book.comment === null}
        onEdit={() => setIsEditingComment(true)}
      />
      <FormSheet isVisible={isEditingComment} onDismiss={() => setIsEditingComment(false)}>
        <TextEditForm
          label={t("books.detail.comment")}
          initialText={book.comment ?? ""}
          placeholder={t("books.detail.commentPlaceholder")}
          maxLength={MAX_LENGTH.comment}
          onSave={(comment) => saveCommentMutation.run({ bookId: book.id, comment })}
        />
      </FormSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  identity: { flexDirection: "row", gap: spacing.lg + spacing.xs },
  texts: { flex: 1, justifyContent: "center", gap: spacing.xxs },
});
