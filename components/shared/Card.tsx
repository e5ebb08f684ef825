import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { FIELD_HEIGHT } from "@/components/primitives/TextField";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, radius, spacing } from "@/theme";

interface CardProps {
  /** Defaults to the card's text. */
  accessibilityLabel?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An outlined, pressable row in the shape of a text field. */
export function Card({ accessibilityLabel, onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
