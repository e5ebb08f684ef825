import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SourceText } from "@/components/shared/SourceText";
import type { TextRange } from "@/domain/text/types";
import { spacing, typography } from "@/theme";

const MIN_VISIBLE_LINE_COUNT = 6;
/** The highlight starts on this line of the viewport, below two lines of context. */
const HIGHLIGHT_LINE_NUMBER = 3;

interface SourceContextProps {
  text: string;
  range: TextRange | null;
}

/** Fills the rest of the screen and scrolls on its own, so the phrase above it stays in view. */
export function SourceContext({ text, range }: SourceContextProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const lineHeight = typography.reading.lineHeight * useWindowDimensions().fontScale;
  const [precedingHeight, setPrecedingHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    const highlightOffset = precedingHeight - HIGHLIGHT_LINE_NUMBER * lineHeight;
    // Rounded to whole lines, so that the top line is not cut in half at the end of the text.
    const maxOffset = Math.floor((contentHeight - viewportHeight) / lineHeight) * lineHeight;
    scrollRef.current?.scrollTo({
      y: Math.max(Math.min(highlightOffset, maxOffset), 0),
      animated: false,
    });
  }, [precedingHeight, contentHeight, viewportHeight, lineHeight]);

  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={{ paddingBottom: lineHeight + spacing.sm }}
      >
        <SourceText
          color="textSecondary"
          text={text}
          ranges={range ? [range] : []}
          onPrecedingHeight={setPrecedingHeight}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: MIN_VISIBLE_LINE_COUNT * typography.reading.lineHeight },
});
