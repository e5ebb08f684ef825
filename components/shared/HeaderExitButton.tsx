import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { radius, size, spacing } from "@/theme";

interface HeaderExitButtonProps {
  label: string;
  accessibilityLabel?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function HeaderExitButton({
  label,
  accessibilityLabel = label,
  hasChevron = false,
  onPress,
}: HeaderExitButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, !hasChevron && styles.textOnly]}
    >
      {hasChevron && <Icon name="chevron-back" />}
      <AppText
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.menu,
  },
  textOnly: { paddingLeft: spacing.md },
  label: { flexShrink: 1 },
});
