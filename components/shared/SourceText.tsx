import { Fragment, useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { splitIntoBlocks } from "@/domain/phrase/splitIntoBlocks";
import { clipRanges } from "@/domain/text/clipRanges";
import { findIndentOffsets, insertIndents, shiftRange } from "@/domain/text/paragraphIndents";
import type { TextRange } from "@/domain/text/types";
import type { ColorName } from "@/theme";

import { HighlightedText } from "./HighlightedText";

interface SourceTextProps {
  text: string;
  ranges: readonly TextRange[];
  color?: ColorName;
  /** Receives the height of the text that precedes the first of `ranges`. */
  onPrecedingHeight?: (height: number) => void;
}

/** A source of any length in reading type, with paragraphs indented and `ranges` highlighted. */
export function SourceText({
  text,
  ranges,
  color,
  onPrecedingHeight,
}: SourceTextProps): ReactElement {
  const indentOffsets = useMemo(() => findIndentOffsets(text), [text]);
  const displayText = useMemo(() => insertIndents(text, indentOffsets), [text, indentOffsets]);
  const blocks = useMemo(() => splitIntoBlocks(displayText), [displayText]);
  const displayRanges = ranges.map((range) => shiftRange(range, indentOffsets));
  const rangeStart = displayRanges[0]?.start ?? 0;
  const measuredBlock = blocks.find((block) => block.end > rangeStart);

  return (
    <View>
      {blocks.map((block) => (
        <Fragment key={block.start}>
          {onPrecedingHeight && block === measuredBlock && (
            <TextMeasurer
              text={displayText.slice(block.start, rangeStart)}
              onBottomEdge={onPrecedingHeight}
            />
          )}
          <HighlightedText
            variant="reading"
            color={color}
            text={displayText.slice(block.start, block.end)}
            ranges={clipRanges(displayRanges, block)}
          />
        </Fragment>
      ))}
    </View>
  );
}

interface TextMeasurerProps {
  text: string;
  /** Receives the distance from the top of the parent. */
  onBottomEdge: (offset: number) => void;
}

/** Text layout reports no character offsets, so this lays out an invisible copy of no height. */
function TextMeasurer({ text, onBottomEdge }: TextMeasurerProps): ReactElement {
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(0);
  useEffect(() => onBottomEdge(top + height), [onBottomEdge, top, height]);

  return (
    <View aria-hidden onLayout={(event) => setTop(event.nativeEvent.layout.y)}>
      <View
        style={styles.invisible}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <AppText variant="reading">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { position: "absolute", left: 0, right: 0, opacity: 0 },
});
