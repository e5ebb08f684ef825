import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";

import { SearchField } from "@/components/shared/SearchField";
import { BackupNotice } from "@/features/backup/BackupNotice";
import { TagFilterBar } from "@/features/tag/TagFilterBar";
import { useTags } from "@/features/tag/useTags";
import {
  clearPhraseFilter,
  updatePhraseFilter,
  usePhraseFilterStore,
} from "@/stores/phraseFilterStore";
import { createStylesHook, spacing } from "@/theme";

import { NoMatchesView } from "./NoMatchesView";
import { PhraseList, type PhraseListRef } from "./PhraseList";
import { PhrasesHeader } from "./PhrasesHeader";
import { SelectionHeader } from "./SelectionHeader";
import { SourceTextToggle } from "./SourceTextToggle";
import { usePhraseSelection } from "./usePhraseSelection";

/** Long enough to merge a burst of keystrokes, and too short to feel. */
const SEARCH_DEBOUNCE_MS = 60;

export function PhraseBrowser(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<PhraseListRef>(null);
  const tags = useTags();
  const { query, includesSourceText, tagIds: requestedTagIds } = usePhraseFilterStore();
  const tagIds = requestedTagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const selection = usePhraseSelection({ query: debouncedQuery, includesSourceText, tagIds });
  const isSearching = query.trim() !== "";

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [debouncedQuery, includesSourceText, requestedTagIds]);

  return (
    <>
      {selection.isActive ? <SelectionHeader selection={selection} /> : <PhrasesHeader />}
      <View style={styles.filters}>
        <SearchField
          label={t("phrases.list.search")}
          query={query}
          onChangeQuery={(text) => updatePhraseFilter({ query: text })}
        />
        {isSearching && (
          <SourceTextToggle
            isOn={includesSourceText}
            onChange={(isOn) => updatePhraseFilter({ includesSourceText: isOn })}
          />
        )}
        {tags.length > 0 && (
          <TagFilterBar
            tags={tags}
            selectedTagIds={tagIds}
            onChange={(ids) => updatePhraseFilter({ tagIds: ids })}
          />
        )}
      </View>
      <PhraseList
        ref={listRef}
        selection={selection}
        header={<BackupNotice />}
        emptyView={<NoMatchesView onClear={clearPhraseFilter} />}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  filters: {
    gap: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm + spacing.xxs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));
