import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Card } from "@/components/shared/Card";
import { Sheet } from "@/components/shared/Sheet";
import { spacing } from "@/theme";

import { BookOptions, type BookOptionsProps } from "./BookOptions";
import { useBook } from "./useBook";

export function BookSelector({ bookId, onSelect, onNewBook }: BookOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const book = useBook(bookId).data;
  const label = t("books.selector.label");
  const value = bookId === null ? t("books.selector.none") : (book?.title ?? "");

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(selectedBookId: string | null): void {
    setIsOpen(false);
    onSelect(selectedBookId);
  }

  function handleNewBook(): void {
    setIsOpen(false);
    onNewBook();
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <Card accessibilityLabel={t("common.labelWithValue", { label, value })} onPress={handleOpen}>
        <AppText
          color={book ? "textPrimary" : "textTertiary"}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} color="textTertiary" />
      </Card>
      <Sheet isVisible={isOpen} onDismiss={() => setIsOpen(false)}>
        <BookOptions bookId={bookId} onSelect={handleSelect} onNewBook={handleNewBook} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  value: { flex: 1 },
});
