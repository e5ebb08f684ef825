import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { getQuoteVariant } from "@/components/shared/QuoteBlock";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { formatPageLabel, joinMetadata } from "@/i18n/formatters";
import { spacing } from "@/theme";
import { QUOTE_STYLES, type QuoteStyleName } from "@/theme/tokens/quoteStyles";

interface QuoteCardProps {
  ref: Ref<View>;
  phrase: PhraseItem;
  styleName: QuoteStyleName;
  /** The card is square, or taller when its text needs it. */
  width: number;
}

export function QuoteCard({ ref, phrase, styleName, width }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { background, text, secondaryText, accent, textAlign } = QUOTE_STYLES[styleName];
  const { book } = phrase;

  return (
    // Android can capture only a view that is not flattened away.
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { width, minHeight: width, backgroundColor: background }]}
    >
      <AppText
        aria-hidden
        variant="largeBookTitle"
        allowFontScaling={false}
        style={[styles.mark, { color: accent, textAlign }]}
      >
        “
      </AppText>
      <AppText
        variant={getQuoteVariant(phrase.text)}
        allowFontScaling={false}
        style={{ color: text, textAlign }}
      >
        {phrase.text}
      </AppText>
      {book && (
        <View style={styles.reference}>
          <AppText variant="pill" allowFontScaling={false} style={{ color: text, textAlign }}>
            {book.title}
          </AppText>
          <AppText
            variant="metadata"
            allowFontScaling={false}
            style={{ color: secondaryText, textAlign }}
          >
            {joinMetadata(book.author, formatPageLabel(t, phrase.pageLabel))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", padding: spacing.xxl },
  mark: { fontSize: 56, lineHeight: 64, marginBottom: -spacing.xl },
  reference: { gap: spacing.xxs, marginTop: spacing.xl },
});
