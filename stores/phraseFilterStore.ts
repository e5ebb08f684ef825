import { create } from "zustand";

interface PhraseFilterState {
  query: string;
  includesSourceText: boolean;
  /** May name deleted tags; readers of the store ignore those. */
  tagIds: readonly string[];
}

/** The filter of the Phrases tab. Other screens set it before they open that tab. */
export const usePhraseFilterStore = create<PhraseFilterState>(() => ({
  query: "",
  includesSourceText: false,
  tagIds: [],
}));

export function updatePhraseFilter(changes: Partial<PhraseFilterState>): void {
  usePhraseFilterStore.setState(changes);
}

export function clearPhraseFilter(): void {
  updatePhraseFilter({ query: "", tagIds: [] });
}
