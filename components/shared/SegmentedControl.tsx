import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, radius, shadow, size, spacing } from "@/theme";

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="pill" color={isSelected ? "textPrimary" : "textSecondary"} isCentered>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flex: 1,
    justifyContent: "center",
    minHeight: size.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadow.low },
}));
