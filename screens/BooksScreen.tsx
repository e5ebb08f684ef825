import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "@/components/shared/AddButton";
import { Screen } from "@/components/shared/Screen";
import { Skeleton } from "@/components/shared/Skeleton";
import { TabHeader } from "@/components/shared/TabHeader";
import { BookList } from "@/features/book/BookList";
import { useSortedBooks } from "@/features/book/useSortedBooks";
import { QueryView } from "@/features/library/QueryView";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

export function BooksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const booksQuery = useSortedBooks();
  return (
    <Screen>
      <TabHeader title={t("common.screenNames.Books")} />
      <QueryView query={booksQuery} skeleton={<Skeleton hasCovers />}>
        {(books) => <BookList books={books} />}
      </QueryView>
      <AddButton
        label={t("books.search.title")}
        onPress={() => navigation.navigate("BookSearch", {})}
      />
    </Screen>
  );
}
