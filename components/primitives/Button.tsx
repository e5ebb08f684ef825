import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import {
  createStylesHook,
  radius,
  size,
  spacing,
  tintColor,
  useThemeColors,
  useIsNarrowWindow,
  type ColorName,
} from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "destructive" | "text" | "link";

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onPrimary",
  secondary: "textPrimary",
  destructive: "error",
  text: "primary",
  link: "primary",
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Smaller type and height, for buttons that share a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = variant === "link",
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const isIconHidden = useIsNarrowWindow() && isCompact && variant !== "link";
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && !isIconHidden && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={labelColor} />
      )}
      <AppText
        variant={isCompact ? "pill" : "button"}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: size.button,
    minWidth: size.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: size.button / 2,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.controlBackground },
  destructive: { backgroundColor: tintColor(colors.error, 0.1) },
  text: { minHeight: size.touchTarget, paddingHorizontal: spacing.md },
  link: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radius.menu,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
