import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/primitives/Button";
import { IconTile } from "@/components/shared/IconTile";
import { OptionRow } from "@/components/shared/OptionRow";
import { SearchField } from "@/components/shared/SearchField";
import { SheetTitle } from "@/components/shared/SheetBody";
import { spacing } from "@/theme";

import { BookCover } from "./BookCover";
import { useBookFilter } from "./useBookFilter";
import { useSortedBooks } from "./useSortedBooks";

const MIN_BOOK_COUNT_FOR_FILTER = 8;

export interface BookOptionsProps {
  bookId: string | null;
  onSelect: (bookId: string | null) => void;
  onNewBook: () => void;
}

export function BookOptions({ bookId, onSelect, onNewBook }: BookOptionsProps): ReactElement {
  const { t } = useTranslation();
  const books = useSortedBooks().data ?? [];
  const [query, setQuery] = useState("");
  const matchingBooks = useBookFilter(books, query);

  return (
    <>
      <SheetTitle title={t("books.selector.title")} />
      {books.length >= MIN_BOOK_COUNT_FOR_FILTER && (
        <SearchField label={t("books.list.filter")} query={query} onChangeQuery={setQuery} />
      )}
      <FlatList
        data={matchingBooks}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <OptionRow
            role="radio"
            label={t("books.selector.none")}
            leading={<IconTile icon="documents-outline" size={30} />}
            isChecked={bookId === null}
            onPress={() => onSelect(null)}
          />
        }
        renderItem={({ item: book }) => (
          <OptionRow
            role="radio"
            label={book.title}
            detail={book.author}
            leading={<BookCover book={book} width={30} />}
            isChecked={book.id === bookId}
            onPress={() => onSelect(book.id)}
          />
        )}
      />
      <Button
        variant="secondary"
        icon="add"
        label={t("books.selector.newBook")}
        onPress={onNewBook}
        style={styles.newBook}
      />
    </>
  );
}

const styles = StyleSheet.create({
  newBook: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
