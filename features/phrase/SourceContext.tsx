import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { HighlightedText } from "@/components/shared/HighlightedText";
import type { TextRange } from "@/domain/text/types";
import { spacing, typography } from "@/theme";

const { lineHeight } = typography.reading;
/** The highlight's own first line, and two lines of context above it. */
const SCROLL_MARGIN = 3 * lineHeight;

interface SourceContextProps {
  text: string;
  range: TextRange | null;
}

/** Fills the rest of the screen and scrolls on its own, so the phrase above it stays in view. */
export function SourceContext({ text, range }: SourceContextProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [rangeOffset, setRangeOffset] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // A scroll view clamps to its current content, so this repeats once that is measured.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(rangeOffset - SCROLL_MARGIN, 0), animated: false });
  }, [rangeOffset, contentHeight]);

  return (
    <View style={styles.viewport}>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        {/* Text layout reports no offsets, so an invisible copy of the preceding text measures it. */}
        {range && (
          <View
            aria-hidden
            style={styles.measurer}
            onLayout={(event) => setRangeOffset(event.nativeEvent.layout.height)}
          >
            <AppText variant="reading">{text.slice(0, range.start)}</AppText>
          </View>
        )}
        <HighlightedText
          variant="reading"
          color="textSecondary"
          text={text}
          ranges={range ? [range] : []}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: 7 * lineHeight },
  content: { paddingBottom: spacing.lg },
  measurer: { position: "absolute", left: 0, right: 0, opacity: 0 },
});
