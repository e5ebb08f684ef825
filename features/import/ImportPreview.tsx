import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { SegmentedControl } from "@/components/shared/SegmentedControl";
import type { AdjustmentReason, ImportPlan, PlannedBook } from "@/domain/import/plan/types";
import type { EntryReport, SkipReason } from "@/domain/import/types";
import { contentColumn, spacing } from "@/theme";

import { EntryReportRow } from "./EntryReportRow";
import { ImportSummary } from "./ImportSummary";
import { PlannedBookRow } from "./PlannedBookRow";

const SECTIONS = ["books", "adjusted", "skipped"] as const;

type Section = (typeof SECTIONS)[number];
type PreviewItem = PlannedBook | EntryReport<SkipReason | AdjustmentReason>;

interface ImportPreviewProps {
  plan: ImportPlan;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function ImportPreview({ plan, onConfirm, onChooseFile }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const itemsBySection: Record<Section, PreviewItem[]> = {
    books: plan.books,
    adjusted: plan.adjustedEntries,
    skipped: plan.skippedEntries,
  };
  const sections = SECTIONS.filter((section) => itemsBySection[section].length > 0);
  const [selectedSection, setSelectedSection] = useState(sections[0] ?? "books");
  const hasNewPhrases = plan.phraseCount > 0;

  const header = (
    <View style={styles.header}>
      <ImportSummary plan={plan} />
      {sections.length === 1 && (
        <SectionHeading title={t(`import.preview.sections.${selectedSection}`)} />
      )}
      {sections.length > 1 && (
        <View style={styles.sections}>
          <SegmentedControl
            values={sections}
            selectedValue={selectedSection}
            getLabel={(section) => t(`import.preview.sections.${section}`)}
            onSelect={setSelectedSection}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={itemsBySection[selectedSection]}
          renderItem={renderItem}
          getItemType={(item) => ("reason" in item ? "report" : "book")}
          ListHeaderComponent={header}
        />
      </View>
      <BottomBar>
        {hasNewPhrases && (
          <Button
            label={t("import.preview.confirm", { count: plan.phraseCount })}
            onPress={onConfirm}
          />
        )}
        <Button
          variant={hasNewPhrases ? "text" : "primary"}
          label={t("import.chooseAnotherFile")}
          onPress={onChooseFile}
        />
      </BottomBar>
    </>
  );
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  return "reason" in item ? <EntryReportRow report={item} /> : <PlannedBookRow {...item} />;
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  sections: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
