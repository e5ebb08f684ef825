import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { LiveText } from "@/components/primitives/LiveText";
import { BottomBar } from "@/components/shared/BottomBar";
import type { Source } from "@/database/types";
import { MAX_LENGTH } from "@/domain/limits";
import { trimRange } from "@/domain/text/trimRange";
import type { TextRange } from "@/domain/text/types";
import { useSettings } from "@/features/library/LibraryContext";
import { size } from "@/theme";

function fitsPhrase(range: TextRange): boolean {
  return range.end - range.start <= MAX_LENGTH.phraseText;
}

interface SelectionBarProps {
  source: Source;
  selection: TextRange | null;
  isReselecting: boolean;
  /** Receives a trimmed range that fits a phrase. */
  onConfirm: (range: TextRange) => void;
}

export function SelectionBar({
  source,
  selection,
  isReselecting,
  onConfirm,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { selectionMode } = useSettings();
  const range = selection && trimRange(source.text, selection);

  if (range) {
    return (
      <BottomBar>
        {!fitsPhrase(range) && (
          <LiveText variant="label" color="error" isCentered>
            {t("sources.select.tooLong")}
          </LiveText>
        )}
        <Button
          icon={isReselecting ? "checkmark" : "add"}
          label={isReselecting ? t("sources.select.useSelection") : t("sources.select.addPhrase")}
          isDisabled={!fitsPhrase(range)}
          onPress={() => onConfirm(range)}
        />
      </BottomBar>
    );
  }

  const wholeRange = trimRange(source.text, { start: 0, end: source.text.length });
  const isPastedText = source.imagePaths.length === 0;
  return (
    <BottomBar>
      <View style={!isPastedText && styles.buttonSized}>
        <AppText variant="label" color="textTertiary" isCentered>
          {t(`sources.select.hints.${selectionMode}`)}
        </AppText>
      </View>
      {isPastedText && wholeRange && fitsPhrase(wholeRange) && (
        <Button
          variant="secondary"
          label={t("sources.select.selectWhole")}
          onPress={() => onConfirm(wholeRange)}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttonSized: { minHeight: size.button, justifyContent: "center" },
});
