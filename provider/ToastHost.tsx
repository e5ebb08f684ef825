import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";

import { hideToast, useToastStore } from "@/stores/toastStore";
import { radius, size, spacing } from "@/theme";

const BOTTOM_BAR_HEIGHT = size.button + 2 * spacing.md;
const ADD_BUTTON_TOP = size.tabBar + spacing.lg + size.addButton;

export function ToastHost(): ReactElement {
  const { toastId, message, durationMs, isVisible } = useToastStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={toastId}
        visible={isVisible}
        duration={durationMs}
        onDismiss={hideToast}
        pointerEvents="none"
        wrapperStyle={{ bottom: Math.max(keyboardHeight + BOTTOM_BAR_HEIGHT, ADD_BUTTON_TOP) }}
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { margin: spacing.lg, borderRadius: radius.menu },
});
