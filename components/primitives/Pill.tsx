import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import { radius, size, spacing, typography, useThemeColors, useIsNarrowWindow } from "@/theme";

import { ColorDot } from "./ColorDot";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const HIT_SLOP = (size.touchTarget - size.pill) / 2;

interface PillProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  dotColor?: string;
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  dotColor,
}: PillProps): ReactElement {
  const colors = useThemeColors();
  const isNarrowWindow = useIsNarrowWindow();
  const contentColor = isSelected ? "onPrimary" : "textPrimary";

  function renderLeading(): ReactElement {
    return (
      <View style={styles.leading}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        {dotColor && <ColorDot color={isSelected ? colors.onPrimary : dotColor} />}
      </View>
    );
  }

  return (
    <Chip
      accessibilityLabel={label}
      selected={isSelected}
      disabled={isDisabled}
      showSelectedCheck={false}
      icon={dotColor || (icon && !isNarrowWindow) ? renderLeading : undefined}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.pill,
        isDisabled && styles.disabled,
        { backgroundColor: isSelected ? colors.primary : colors.controlBackground },
      ]}
      textStyle={[styles.label, { color: colors[contentColor] }]}
    >
      {label}
    </Chip>
  );
}

/** A round pill that shows only `icon`. `label` is for screen readers. */
export function IconPill({
  icon,
  label,
  isDisabled,
  onPress,
}: Required<Pick<PillProps, "icon" | "label" | "isDisabled" | "onPress">>): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[
        styles.pill,
        styles.round,
        isDisabled && styles.disabled,
        { backgroundColor: colors.controlBackground },
      ]}
    >
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, borderWidth: 0 },
  round: { width: size.pill, minHeight: size.pill, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.45 },
  leading: { marginLeft: spacing.xs + spacing.xxs },
  label: { ...typography.pill, marginVertical: (size.pill - typography.pill.lineHeight) / 2 },
});
