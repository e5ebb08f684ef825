import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { splitByRanges } from "@/domain/text/splitByRanges";
import type { RangeSelectionViewProps } from "@/services/types";

/**
 * A browser input cannot style part of its text, so a transparent one covers the highlighted text.
 * It is a child of that text and inherits its metrics, so both wrap at the same offsets.
 */
export function BrowserRangeSelectionView({
  text,
  highlightRanges,
  onSelectionChange,
  accessibilityLabel,
  textStyle,
  highlightColor,
  selectionColor,
}: RangeSelectionViewProps): ReactElement {
  const inputRef = useRef<HTMLTextAreaElement>(null);

  const handleSelectionChange = useEffectEvent(() => {
    if (!inputRef.current) return;
    const { selectionStart: start, selectionEnd: end } = inputRef.current;
    onSelectionChange(start < end ? { start, end } : null);
  });

  // React's onSelect does not fire during a drag, or for an input without focus.
  useEffect(() => {
    const input = inputRef.current;
    input?.addEventListener("selectionchange", handleSelectionChange);
    return () => input?.removeEventListener("selectionchange", handleSelectionChange);
  }, []);

  return (
    <Text style={[textStyle, styles.container]}>
      <Text aria-hidden>
        {splitByRanges(text, highlightRanges).map((segment) => (
          <Text
            key={segment.start}
            style={segment.isInRange && { backgroundColor: highlightColor }}
          >
            {segment.text}
          </Text>
        ))}
        {/* CSS drops one trailing line break; an input does not. */}
        {"\n"}
      </Text>
      <style>{`.range-input::selection { background: rgb(from ${selectionColor} r g b / 25%) }`}</style>
      <textarea
        ref={inputRef}
        className="range-input"
        aria-label={accessibilityLabel}
        readOnly
        value={text}
        style={inputStyle}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { position: "relative" },
});

const inputStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  boxSizing: "border-box",
  width: "100%",
  height: "100%",
  margin: 0,
  padding: "inherit",
  border: "none",
  overflow: "hidden",
  resize: "none",
  font: "inherit",
  letterSpacing: "inherit",
  textAlign: "inherit",
  color: "transparent",
  background: "none",
};
