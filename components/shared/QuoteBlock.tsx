import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { getDisplayWidth } from "@/domain/text/getDisplayWidth";
import { createStylesHook, radius, spacing, type TextVariant } from "@/theme";

const MAX_LARGE_QUOTE_WIDTH = 160;
const PREVIEW_LINE_COUNT = 3;

/** Large type for a short phrase, reading type for a long one. */
export function getQuoteVariant(text: string): TextVariant {
  return getDisplayWidth(text) > MAX_LARGE_QUOTE_WIDTH ? "reading" : "quote";
}

interface QuoteBlockProps {
  text: string;
  /** Shows only the first lines, in small type. */
  isPreview?: boolean;
}

export function QuoteBlock({ text, isPreview = false }: QuoteBlockProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.block, isPreview && styles.preview]}>
      <View style={styles.marker} />
      <AppText
        variant={isPreview ? "smallReading" : getQuoteVariant(text)}
        numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { flexDirection: "row", gap: spacing.lg },
  preview: { gap: spacing.md },
  marker: { width: spacing.xs, borderRadius: radius.round, backgroundColor: colors.marker },
  text: { flex: 1 },
}));
