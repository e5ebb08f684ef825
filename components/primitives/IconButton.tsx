import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook, radius, size, spacing, type ColorName } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  hasBadge?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  hasBadge = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={iconSize} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  badge: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
