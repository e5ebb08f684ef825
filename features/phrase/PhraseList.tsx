import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";

import { ADD_BUTTON_CLEARANCE } from "@/components/shared/AddButton";
import { AnimatedRow } from "@/components/shared/AnimatedRow";
import type { MenuItem } from "@/components/shared/PopupMenu";
import { QuoteBlock } from "@/components/shared/QuoteBlock";
import type { PhraseItem } from "@/database/queries/phraseItems";
import type { PhraseSearchResult } from "@/database/queries/searchPhrases";
import { toggleItem } from "@/domain/toggleItem";
import { QueryView } from "@/features/library/QueryView";
import { useSharingActions } from "@/features/share/useSharingActions";
import { FormSheet } from "@/features/shell/FormSheet";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";

import { PhraseRow } from "./PhraseRow";
import { PhraseTagsForm } from "./PhraseTagsForm";
import { usePhraseRemoval } from "./usePhraseRemoval";
import { usePhraseSearch } from "./usePhraseSearch";
import type { PhraseSelection } from "./usePhraseSelection";

export type PhraseListRef = FlashListRef<PhraseSearchResult>;

interface PhraseListProps {
  ref?: Ref<PhraseListRef>;
  /** The list shows the phrases that match `selection.filter`. */
  selection: PhraseSelection;
  header: ReactElement | null;
  emptyView: ReactElement;
}

export function PhraseList({ ref, selection, header, emptyView }: PhraseListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const search = usePhraseSearch(selection.filter);
  const getSharingActions = useSharingActions();
  const confirmRemoval = usePhraseRemoval();
  const [taggedPhrase, setTaggedPhrase] = useState<PhraseItem | null>(null);

  function toggleSelection(phraseId: string): void {
    haptics.playFeedback("selection");
    selection.setSelectedIds(toggleItem(selection.selectedIds, phraseId));
  }

  function handlePress(phraseId: string): void {
    if (selection.isActive) toggleSelection(phraseId);
    else navigation.navigate("PhraseDetail", { phraseId });
  }

  function handleEndReached(): void {
    // Cancelling a running refresh would leave outdated rows.
    if (search.hasNextPage) void search.fetchNextPage({ cancelRefetch: false });
  }

  function getMenuItems(phrase: PhraseItem): MenuItem[] {
    return [
      ...Object.values(getSharingActions(phrase)),
      {
        label: t("phrases.actions.editTags"),
        icon: "pricetags-outline",
        onPress: () => setTaggedPhrase(phrase),
      },
      {
        label: t("phrases.selection.start"),
        icon: "checkmark-circle-outline",
        onPress: () => toggleSelection(phrase.id),
      },
      {
        label: t("common.delete"),
        icon: "trash-outline",
        onPress: () => confirmRemoval([phrase.id]),
        isDestructive: true,
      },
    ];
  }

  return (
    <>
      <QueryView query={search}>
        {({ results, filter }) => (
          <FlashList
            ref={ref}
            testID="phrase-list"
            data={results}
            keyExtractor={(phrase) => phrase.id}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyView}
            contentContainerStyle={ADD_BUTTON_CLEARANCE}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            // Otherwise a new phrase is inserted above the viewport, out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={handleEndReached}
            onEndReachedThreshold={2}
            renderItem={({ item: phrase, index }) => (
              <AnimatedRow itemId={phrase.id} index={index}>
                <PhraseRow
                  phrase={phrase}
                  filter={filter}
                  isSelected={
                    selection.isActive ? selection.selectedIds.includes(phrase.id) : undefined
                  }
                  menuItems={getMenuItems(phrase)}
                  onPress={() => handlePress(phrase.id)}
                  onLongPress={() => toggleSelection(phrase.id)}
                />
              </AnimatedRow>
            )}
          />
        )}
      </QueryView>
      <FormSheet isVisible={taggedPhrase !== null} onDismiss={() => setTaggedPhrase(null)}>
        {taggedPhrase && (
          <PhraseTagsForm
            phraseIds={[taggedPhrase.id]}
            header={<QuoteBlock text={taggedPhrase.text} isPreview />}
            onSaved={() => setTaggedPhrase(null)}
          />
        )}
      </FormSheet>
    </>
  );
}
