import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";

import { Screen } from "@/components/shared/Screen";
import { QueryView } from "@/features/library/QueryView";

import { BackHeader } from "./BackHeader";
import { useRootNavigation } from "./useRootNavigation";

interface DetailScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  /** Renders the whole screen, with its header. */
  children: (data: Data) => ReactNode;
}

/** A screen for one book, source or phrase. It closes when that is deleted, here or further on. */
export function DetailScreen<Data>({ query, children }: DetailScreenProps<Data>): ReactElement {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isDeleted = query.data === null;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen>
      {!query.data && <BackHeader />}
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
