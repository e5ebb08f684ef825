import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { shadow, spacing, typography } from "@/theme";
import { COVER_COLORS, COVER_TEXT_COLOR } from "@/theme/tokens/colors";

function getCoverColor(title: string): string | undefined {
  const codePointSum = Array.from(title).reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  return COVER_COLORS[codePointSum % COVER_COLORS.length];
}

interface CoverFrameProps {
  title: string;
  width: number;
  /** An image that fills the frame. The typeset title shows without one, or if it fails. */
  children?: ReactNode;
}

export function CoverFrame({ title, width, children }: CoverFrameProps): ReactElement {
  const fontSize = width * 0.14;
  const titleLayout = {
    fontSize,
    lineHeight: fontSize * 1.3,
    marginTop: fontSize,
    marginLeft: fontSize,
    marginRight: fontSize / 3,
  };
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width * 1.5, backgroundColor: getCoverColor(title) }]}
    >
      <View style={styles.spine} />
      <Text allowFontScaling={false} numberOfLines={6} style={[styles.title, titleLayout]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: "hidden", borderRadius: spacing.xs, boxShadow: shadow.low },
  spine: { position: "absolute", width: "6%", height: "100%", backgroundColor: "#00000030" },
  title: { fontFamily: typography.bookTitle.fontFamily, color: COVER_TEXT_COLOR },
});
