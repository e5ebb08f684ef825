import {
  Fragment,
  memo,
  useCallback,
  useMemo,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { Text } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { HighlightSpans } from "@/components/shared/HighlightedText";
import { splitSentences } from "@/domain/phrase/splitSentences";
import { toggleSentence } from "@/domain/phrase/toggleSentence";
import { clipRanges } from "@/domain/text/clipRanges";
import type { TextRange } from "@/domain/text/types";
import { createStylesHook, tintColor } from "@/theme";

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
      aria-selected={isSelected}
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
  const handlePress = useCallback(
    (index: number) => onSelectionChange((current) => toggleSentence(sentences, current, index)),
    [sentences, onSelectionChange],
  );

  return (
    <AppText variant="reading">
      {sentences.map((sentence, index) => (
        <Fragment key={sentence.start}>
          {text.slice(sentences[index - 1]?.end ?? 0, sentence.start)}
          <SentenceSpan
            text={text}
            sentence={sentence}
            index={index}
            highlightRanges={highlightRanges}
            isSelected={
              selection !== null &&
              sentence.start >= selection.start &&
              sentence.end <= selection.end
            }
            onPress={handlePress}
          />
        </Fragment>
      ))}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: tintColor(colors.primary, 0.25) },
}));
