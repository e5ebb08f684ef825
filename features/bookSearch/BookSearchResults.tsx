import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AnimatedRow } from "@/components/shared/AnimatedRow";
import { RetryView } from "@/components/shared/RetryView";
import { Skeleton } from "@/components/shared/Skeleton";
import { StatusView } from "@/components/shared/StatusView";
import type { BookHit } from "@/domain/book/types";
import { getFieldsOfHit } from "@/features/book/bookFields";
import { BookRow } from "@/features/book/BookRow";

import type { BookSearchState } from "./useBookSearch";

interface BookSearchResultsProps {
  search: BookSearchState;
  onChoose: (hit: BookHit) => void;
}

export function BookSearchResults({ search, onChoose }: BookSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  switch (search.status) {
    case "idle":
      return (
        <StatusView
          graphic="book-outline"
          title={t("books.search.idleTitle")}
          message={t("books.search.idleMessage")}
        />
      );
    case "loading":
      return <Skeleton hasCovers />;
    case "noMatch":
      return (
        <StatusView
          graphic="search-outline"
          title={t("books.search.noMatchTitle")}
          message={t("books.search.noMatchMessage")}
        />
      );
    case "offline":
      return (
        <StatusView
          graphic="cloud-offline-outline"
          title={t("books.search.offlineTitle")}
          message={t("books.search.offline")}
        />
      );
    case "unavailable":
      return (
        <RetryView
          title={t("books.search.unavailableTitle")}
          message={t("books.search.unavailable")}
          onRetry={search.retry}
        />
      );
    case "results":
      return (
        <FlatList
          data={search.hits}
          keyExtractor={(hit) => hit.externalId}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: hit, index }) => (
            <AnimatedRow itemId={hit.externalId} index={index}>
              <BookRow
                book={hit}
                author={getFieldsOfHit(hit).author}
                detail={hit.publisher}
                onPress={() => onChoose(hit)}
              />
            </AnimatedRow>
          )}
        />
      );
  }
}
