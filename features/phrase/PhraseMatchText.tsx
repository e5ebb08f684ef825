import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { HighlightedText } from "@/components/shared/HighlightedText";
import { extractExcerpt } from "@/domain/search/extractExcerpt";
import { findMatchRanges } from "@/domain/search/findMatchRanges";
import { getDisplayWidth } from "@/domain/text/getDisplayWidth";
import { createStylesHook, spacing } from "@/theme";

const MAX_LINE_COUNT = 6;
/** The narrowest row fits about this many Latin characters on a line. */
const MIN_LINE_WIDTH = 24;

function estimateLineCount(text: string): number {
  return text
    .split("\n")
    .reduce((sum, line) => sum + 1 + Math.floor(getDisplayWidth(line) / MIN_LINE_WIDTH), 0);
}

/** A match below the row's last line would be cut off, so the text then starts near the match. */
function getVisibleText(text: string, query: string): string {
  const [firstMatch] = findMatchRanges(text, query, 1);
  const isCutOff = firstMatch && estimateLineCount(text.slice(0, firstMatch.end)) > MAX_LINE_COUNT;
  return isCutOff ? (extractExcerpt(text, query) ?? text) : text;
}

interface PhraseMatchTextProps {
  text: string;
  query: string;
  matchedSourceText: string | null;
}

/** A row's phrase with its search matches marked, and the source excerpt when that matched. */
export const PhraseMatchText = memo(function PhraseMatchText({
  text,
  query,
  matchedSourceText,
}: PhraseMatchTextProps): ReactElement {
  const styles = useStyles();
  const visibleText = getVisibleText(text, query);
  const excerpt = matchedSourceText === null ? null : extractExcerpt(matchedSourceText, query);

  return (
    <>
      <HighlightedText
        variant="reading"
        numberOfLines={MAX_LINE_COUNT}
        text={visibleText}
        ranges={findMatchRanges(visibleText, query)}
      />
      {excerpt !== null && (
        <View style={styles.excerpt}>
          <Icon name="document-text-outline" size={18} color="textTertiary" />
          <HighlightedText
            variant="smallBody"
            color="textSecondary"
            numberOfLines={3}
            text={excerpt}
            ranges={findMatchRanges(excerpt, query)}
            style={styles.excerptText}
          />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  excerpt: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.controlBackground,
  },
  excerptText: { flex: 1 },
}));
