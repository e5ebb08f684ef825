import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { IconButton } from "@/components/primitives/IconButton";
import { BottomBar } from "@/components/shared/BottomBar";
import { KeyboardSpacer } from "@/components/shared/KeyboardSpacer";
import { SearchField } from "@/components/shared/SearchField";
import type { BookHit } from "@/domain/book/types";
import { getFieldsOfHit } from "@/features/book/bookFields";
import { findMatchingBook } from "@/features/book/bookOperations";
import { useOpenChosenBook } from "@/features/book/useOpenChosenBook";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { RootStackParamList } from "@/navigation/types";
import { showToast } from "@/stores/toastStore";
import { spacing } from "@/theme";

import { BookSearchResults } from "./BookSearchResults";
import { useBookSearch } from "./useBookSearch";

export function BookSearchView({
  returnRoute,
  scannedIsbn,
}: RootStackParamList["BookSearch"]): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openChosenBook = useOpenChosenBook(returnRoute);
  const [query, setQuery] = useState(scannedIsbn ?? "");
  const search = useBookSearch(query);

  async function openHit(library: Library, hit: BookHit): Promise<void> {
    const existingBook = await findMatchingBook(library, {
      ...getFieldsOfHit(hit),
      externalId: hit.externalId,
    });
    if (!existingBook) return navigation.navigate("BookForm", { hit, returnRoute });
    showToast(t("books.duplicate.title"));
    openChosenBook(existingBook.id);
  }

  const chooseMutation = useLibraryMutation(openHit, {
    errorMessage: t("common.loadError.title"),
    refreshesQueries: false,
  });
  const scanButton = (
    <IconButton
      icon="barcode-outline"
      color="primary"
      label={t("books.scanner.title")}
      onPress={() => navigation.navigate("BarcodeScanner")}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("books.search.field")}
          query={query}
          onChangeQuery={setQuery}
          autoFocus={!scannedIsbn}
          trailing={scanButton}
        />
      </View>
      <BookSearchResults search={search} onChoose={chooseMutation.run} />
      <BottomBar>
        <Button
          variant={["offline", "noMatch"].includes(search.status) ? "primary" : "secondary"}
          label={t("books.search.enterManually")}
          onPress={() => navigation.navigate("BookForm", { returnRoute })}
        />
      </BottomBar>
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
