import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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
import { SourceTextToggle } from "./SourceTextToggle";
import type { PhraseSelection } from "./usePhraseSelection";

export function PhraseBrowser({ selection }: { selection: PhraseSelection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<PhraseListRef>(null);
  const tags = useTags();
  const { query, includesSourceText } = usePhraseFilterStore();
  const isSearching = query.trim() !== "";

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [selection.filterKey]);

  return (
    <>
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
            selectedTagIds={selection.filter.tagIds ?? []}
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
