import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { radius, size, spacing } from "@/theme";

interface HeaderExitButtonProps {
  label: string;
  accessibilityLabel?: string;
  kind: "back" | "cancel" | "done";
  onPress: () => void;
}

export function HeaderExitButton({
  label,
  accessibilityLabel = label,
  kind,
  onPress,
}: HeaderExitButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, styles[kind]]}
    >
      {kind === "back" && <Icon name="chevron-back" />}
      <AppText
        variant={kind === "done" ? "button" : "body"}
        color={kind === "done" ? "primary" : "textSecondary"}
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
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    borderRadius: radius.menu,
  },
  back: { paddingHorizontal: spacing.xs },
  cancel: { paddingLeft: spacing.md },
  done: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
