import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ADD_BUTTON_CLEARANCE } from "@/components/shared/AddButton";
import { AnimatedRow } from "@/components/shared/AnimatedRow";
import { SearchField } from "@/components/shared/SearchField";
import { StatusView } from "@/components/shared/StatusView";
import type { BookWithCount } from "@/database/queries/books";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { spacing } from "@/theme";

import { BookRow } from "./BookRow";
import { UnlinkedSourcesRow } from "./UnlinkedSourcesRow";
import { useBookFilter } from "./useBookFilter";

export function BookList({ books }: { books: readonly BookWithCount[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [query, setQuery] = useState("");
  const matchingBooks = useBookFilter(books, query);

  // An earlier filter would hide a book that was just added.
  const [previousCount, setPreviousCount] = useState(books.length);
  if (books.length !== previousCount) {
    setPreviousCount(books.length);
    if (books.length > previousCount) setQuery("");
  }

  if (books.length === 0) {
    return (
      <>
        <UnlinkedSourcesRow />
        <StatusView
          graphic="library-outline"
          title={t("books.list.emptyTitle")}
          message={t("books.list.emptyMessage")}
        />
      </>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t("books.list.filter")} query={query} onChangeQuery={setQuery} />
      </View>
      <FlashList
        data={matchingBooks}
        keyExtractor={(book) => book.id}
        ListEmptyComponent={
          <StatusView
            graphic="search-outline"
            title={t("books.list.noMatchesTitle")}
            message={t("books.list.noMatchesMessage")}
          />
        }
        ListFooterComponent={query === "" ? UnlinkedSourcesRow : null}
        contentContainerStyle={ADD_BUTTON_CLEARANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: book, index }) => (
          <AnimatedRow itemId={book.id} index={index}>
            <BookRow
              book={book}
              author={book.author}
              detail={t("common.phraseCount", { count: book.phraseCount })}
              onPress={() => navigation.navigate("BookDetail", { bookId: book.id })}
            />
          </AnimatedRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
