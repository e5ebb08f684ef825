import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, radius, shadow, size, spacing } from "@/theme";

/** A list's content style that lets its last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = { paddingBottom: size.addButton + 2 * spacing.lg };

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="add" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.round,
    boxShadow: shadow.high,
  },
  button: {
    width: size.addButton,
    height: size.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
