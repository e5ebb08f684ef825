import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Card } from "@/components/shared/Card";
import type { BookSummary } from "@/database/queries/books";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { formatPageLabel, joinMetadata } from "@/i18n/formatters";

import { BookCover } from "./BookCover";

interface BookCardProps {
  book: BookSummary;
  pageLabel: string | null;
}

export function BookCard({ book, pageLabel }: BookCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const details = joinMetadata(book.author, formatPageLabel(t, pageLabel));
  return (
    <Card onPress={() => navigation.navigate("BookDetail", { bookId: book.id })}>
      <BookCover book={book} width={36} />
      <View style={styles.texts}>
        <AppText variant="button" numberOfLines={2}>
          {book.title}
        </AppText>
        {details !== "" && (
          <AppText variant="metadata" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
            {details}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={20} color="textTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
