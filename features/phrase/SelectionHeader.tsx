import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/primitives/IconButton";
import { LiveText } from "@/components/primitives/LiveText";
import { SheetTitle } from "@/components/shared/SheetBody";
import { listMatchingPhraseIds } from "@/database/queries/searchPhrases";
import { useLibrary } from "@/features/library/LibraryContext";
import { FormSheet } from "@/features/shell/FormSheet";
import { showErrorToast } from "@/stores/toastStore";
import { size, spacing } from "@/theme";

import { PhraseTagsForm } from "./PhraseTagsForm";
import { usePhraseRemoval } from "./usePhraseRemoval";
import type { PhraseSelection } from "./usePhraseSelection";

/** Replaces a list's header while rows are selected. */
export function SelectionHeader({ selection }: { selection: PhraseSelection }): ReactElement {
  const { t } = useTranslation();
  const { database } = useLibrary();
  const { filter, selectedIds, setSelectedIds } = selection;
  const [isTagging, setIsTagging] = useState(false);
  const confirmRemoval = usePhraseRemoval(() => setSelectedIds([]));
  const count = selectedIds.length;

  async function selectAll(): Promise<void> {
    try {
      setSelectedIds(await database.runQuery((handle) => listMatchingPhraseIds(handle, filter)));
    } catch {
      showErrorToast(t("common.loadError.title"));
    }
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t("phrases.selection.end")}
        onPress={() => setSelectedIds([])}
      />
      <LiveText role="heading" variant="screenTitle" style={styles.count}>
        {t("phrases.selection.count", { count })}
      </LiveText>
      <IconButton
        icon="checkmark-done"
        label={t("phrases.selection.selectAll")}
        onPress={selectAll}
      />
      <IconButton
        icon="pricetags-outline"
        label={t("phrases.selection.tag")}
        onPress={() => setIsTagging(true)}
      />
      <IconButton
        icon="trash-outline"
        color="error"
        label={t("phrases.selection.delete")}
        onPress={() => confirmRemoval(selectedIds)}
      />
      <FormSheet isVisible={isTagging} onDismiss={() => setIsTagging(false)}>
        <PhraseTagsForm
          phraseIds={selectedIds}
          header={<SheetTitle title={t("phrases.selection.tagTitle", { count })} />}
          onSaved={() => setSelectedIds([])}
        />
      </FormSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.header,
    paddingHorizontal: spacing.xs,
  },
  count: { flex: 1, marginLeft: spacing.xs },
});
