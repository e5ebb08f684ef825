import { type ReactElement, useMemo, useState } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextInputSelectionChangeEvent,
} from "react-native";

import { splitByRanges } from "@/domain/text/splitByRanges";
import type { RangeSelectionViewProps } from "@/services/types";

const SELECTION_ALPHA_HEX = "4D";

/** `selectionColor` has the form #RRGGBB. */
function getPlatformProps(selectionColor: string): TextInputProps {
  // iOS selects text in a non-editable input, and derives the background from the handle colour.
  if (Platform.OS === "ios") return { editable: false, selectionColor };

  // Android cannot select in a non-editable input, so it stays editable without a keyboard.
  return {
    showSoftInputOnFocus: false,
    autoCorrect: false,
    importantForAutofill: "no",
    cursorColor: "transparent",
    selectionColor: `${selectionColor}${SELECTION_ALPHA_HEX}`,
    selectionHandleColor: selectionColor,
  };
}

/** Uses `TextInput` because a selectable `Text` does not report the selected range. */
export function RangeSelectionView({
  text,
  highlightRanges,
  onSelectionChange,
  accessibilityLabel,
  textStyle,
  highlightColor,
  selectionColor,
}: RangeSelectionViewProps): ReactElement {
  const [revertCount, setRevertCount] = useState(0);
  // The parent renders again for every step of a dragged selection handle.
  const spans = useMemo(
    () =>
      splitByRanges(text, highlightRanges).map((segment) => (
        <Text key={segment.start} style={segment.isInRange && { backgroundColor: highlightColor }}>
          {segment.text}
        </Text>
      )),
    [text, highlightRanges, highlightColor],
  );

  function handleSelectionChange(event: TextInputSelectionChangeEvent): void {
    const { start, end } = event.nativeEvent.selection;
    onSelectionChange(start < end ? { start, end } : null);
  }

  /** Cut, Paste and a hardware keyboard can edit the input on Android. Remounting reverts it. */
  function handleChangeText(nativeText: string): void {
    // iOS can report a change with identical text while the selection moves.
    if (nativeText === text) return;
    setRevertCount((count) => count + 1);
    onSelectionChange(null);
  }

  return (
    <TextInput
      key={revertCount}
      {...getPlatformProps(selectionColor)}
      accessibilityLabel={accessibilityLabel}
      multiline
      scrollEnabled={false}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      style={[styles.input, textStyle]}
    >
      {spans}
    </TextInput>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlignVertical: "top" },
});
