import { useFocusEffect } from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

import type { PhraseFilter } from "@/database/queries/searchPhrases";

export interface PhraseSelection {
  filter: PhraseFilter;
  /** Changes when the values in `filter` do. */
  filterKey: string;
  selectedIds: readonly string[];
  isActive: boolean;
  setSelectedIds: (phraseIds: readonly string[]) => void;
}

/**
 * The rows chosen by long-press. A new `filter` or leaving the screen clears them, so that the
 * selection never holds a row that the list no longer shows.
 */
export function usePhraseSelection(filter: PhraseFilter): PhraseSelection {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const filterKey = hashKey([filter]);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setSelectedIds([]);
  }
  const isActive = selectedIds.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelectedIds([]);
        return true;
      });
      return () => {
        subscription.remove();
        setSelectedIds([]);
      };
    }, [isActive]),
  );

  return { filter, filterKey, selectedIds, isActive, setSelectedIds };
}
