import type { Dispatch, ReactElement, SetStateAction } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/shared/SegmentedControl";
import { SELECTION_MODES } from "@/domain/settings/types";
import type { TextRange } from "@/domain/text/types";
import { useSettings } from "@/features/library/LibraryContext";
import { saveSettings } from "@/features/library/saveSettings";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useServices } from "@/provider/ServicesContext";
import { typography, useThemeColors } from "@/theme";

import { SentenceSelectionView } from "./SentenceSelectionView";

interface SelectableTextProps {
  text: string;
  highlightRanges: readonly TextRange[];
  selection: TextRange | null;
  onSelectionChange: Dispatch<SetStateAction<TextRange | null>>;
}

/** The source's text in the selection mode that the user last chose. */
export function SelectableText({ selection, ...viewProps }: SelectableTextProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { RangeSelectionView } = useServices();
  const { selectionMode } = useSettings();
  const saveModeMutation = useLibraryMutation(saveSettings, {
    onSuccess: () => viewProps.onSelectionChange(null),
  });

  return (
    <>
      <SegmentedControl
        values={SELECTION_MODES}
        selectedValue={selectionMode}
        getLabel={(mode) => t(`sources.select.modes.${mode}`)}
        onSelect={(mode) => saveModeMutation.run({ selectionMode: mode })}
      />
      {selectionMode === "range" ? (
        <RangeSelectionView
          {...viewProps}
          accessibilityLabel={t("sources.select.textLabel")}
          textStyle={{ ...typography.reading, color: colors.textPrimary }}
          highlightColor={colors.highlight}
          selectionColor={colors.primary}
        />
      ) : (
        <SentenceSelectionView {...viewProps} selection={selection} />
      )}
    </>
  );
}
