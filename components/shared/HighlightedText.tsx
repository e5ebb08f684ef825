import type { ReactElement } from "react";
import { Text } from "react-native";

import { AppText, type AppTextProps } from "@/components/primitives/AppText";
import { splitByRanges } from "@/domain/text/splitByRanges";
import type { TextRange } from "@/domain/text/types";
import { createStylesHook } from "@/theme";

interface HighlightedTextProps extends Omit<AppTextProps, "children"> {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      <HighlightSpans text={text} ranges={ranges} />
    </AppText>
  );
}

/** The spans alone, which inherit the style of the text around them. */
export function HighlightSpans({
  text,
  ranges,
}: Pick<HighlightedTextProps, "text" | "ranges">): ReactElement {
  const styles = useStyles();
  return (
    <>
      {splitByRanges(text, ranges).map((segment) =>
        segment.isInRange ? (
          <Text key={segment.start} testID="highlight" style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: { backgroundColor: colors.highlight, color: colors.textPrimary },
}));
