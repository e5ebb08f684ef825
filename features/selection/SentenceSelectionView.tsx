import {
  Fragment,
  memo,
  useCallback,
  useEffect,
  useMemo,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { AccessibilityInfo, Text, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { HighlightSpans } from "@/components/shared/HighlightedText";
import { splitIntoBlocks } from "@/domain/phrase/splitIntoBlocks";
import { splitSentences } from "@/domain/phrase/splitSentences";
import { toggleSentence } from "@/domain/phrase/toggleSentence";
import { clipRanges } from "@/domain/text/clipRanges";
import { findIndentOffsets, PARAGRAPH_INDENT } from "@/domain/text/paragraphIndents";
import type { TextRange } from "@/domain/text/types";
import { createStylesHook, tintColor } from "@/theme";

function containsRange(outer: TextRange, inner: TextRange): boolean {
  return inner.start >= outer.start && inner.end <= outer.end;
}

interface SentenceSpanProps {
  text: string;
  sentence: TextRange;
  index: number;
  highlightRanges: readonly TextRange[];
  isSelected: boolean;
  onPress: (index: number) => void;
}

/** Memoised, so that a tap in a long text renders only the sentences that it changes. */
const SentenceSpan = memo(function SentenceSpan({
  text,
  sentence,
  index,
  highlightRanges,
  isSelected,
  onPress,
}: SentenceSpanProps): ReactElement {
  const styles = useStyles();
  const ranges = isSelected ? [] : clipRanges(highlightRanges, sentence);
  return (
    // "link" is the only role of a nested span that TalkBack exposes.
    <Text
      role="link"
      suppressHighlighting
      onPress={() => onPress(index)}
      style={isSelected && styles.selected}
    >
      <HighlightSpans text={text.slice(sentence.start, sentence.end)} ranges={ranges} />
    </Text>
  );
});

interface SentenceSelectionViewProps {
  text: string;
  highlightRanges: readonly TextRange[];
  selection: TextRange | null;
  onSelectionChange: Dispatch<SetStateAction<TextRange | null>>;
}

export function SentenceSelectionView({
  text,
  highlightRanges,
  selection,
  onSelectionChange,
}: SentenceSelectionViewProps): ReactElement {
  const sentences = useMemo(() => splitSentences(text), [text]);
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const indentOffsets = useMemo(() => new Set(findIndentOffsets(text)), [text]);
  const handlePress = useCallback(
    (index: number) => onSelectionChange((current) => toggleSentence(sentences, current, index)),
    [sentences, onSelectionChange],
  );

  // Screen readers ignore the selected state of a nested span.
  useEffect(() => {
    if (selection)
      AccessibilityInfo.announceForAccessibility(text.slice(selection.start, selection.end));
  }, [text, selection]);

  function renderSentence(block: TextRange, sentence: TextRange, index: number): ReactNode {
    if (!containsRange(block, sentence)) return null;
    const gapStart = Math.max(sentences[index - 1]?.end ?? 0, block.start);
    return (
      <Fragment key={sentence.start}>
        {text.slice(gapStart, sentence.start)}
        {indentOffsets.has(sentence.start) && PARAGRAPH_INDENT}
        <SentenceSpan
          text={text}
          sentence={sentence}
          index={index}
          highlightRanges={highlightRanges}
          isSelected={selection !== null && containsRange(selection, sentence)}
          onPress={handlePress}
        />
      </Fragment>
    );
  }

  return (
    <View>
      {blocks.map((block) => (
        <AppText key={block.start} variant="reading">
          {sentences.map((sentence, index) => renderSentence(block, sentence, index))}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: tintColor(colors.primary, 0.25) },
}));
