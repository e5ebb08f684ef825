import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { SegmentedControl } from "@/components/shared/SegmentedControl";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { createStylesHook, readingColumn, shadow, spacing } from "@/theme";
import { QUOTE_STYLE_NAMES, type QuoteStyleName } from "@/theme/tokens/quoteStyles";

import { QuoteCard } from "./QuoteCard";
import { useQuoteImageActions } from "./useQuoteImageActions";

const MAX_CARD_WIDTH = 400;

export function QuoteImageEditor({ phrase }: { phrase: PhraseItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const [styleName, setStyleName] = useState<QuoteStyleName>("paper");
  const { copyImage, saveImage, shareImage } = useQuoteImageActions(cardRef);
  const cardWidth = Math.min(window.width - 2 * spacing.xl, MAX_CARD_WIDTH);

  return (
    <>
      <View style={styles.stylePicker}>
        <SegmentedControl
          values={QUOTE_STYLE_NAMES}
          selectedValue={styleName}
          getLabel={(name) => t(`phrases.image.styles.${name}`)}
          onSelect={setStyleName}
        />
      </View>
      <ScrollView contentContainerStyle={styles.preview}>
        <View style={styles.frame}>
          <QuoteCard ref={cardRef} phrase={phrase} styleName={styleName} width={cardWidth} />
        </View>
      </ScrollView>
      <BottomBar isRow>
        <Button
          variant="secondary"
          isCompact
          icon="copy-outline"
          label={t("phrases.share.copy")}
          onPress={copyImage}
          style={styles.action}
        />
        <Button
          variant="secondary"
          isCompact
          icon="download-outline"
          label={t("common.save")}
          onPress={saveImage}
          style={styles.action}
        />
        {shareImage && (
          <Button
            isCompact
            icon="share-outline"
            label={t("phrases.share.share")}
            onPress={shareImage}
            style={styles.action}
          />
        )}
      </BottomBar>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  stylePicker: { ...readingColumn, paddingVertical: spacing.lg },
  preview: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  frame: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    boxShadow: shadow.high,
  },
  action: { flexGrow: 1 },
}));
