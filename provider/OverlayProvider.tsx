import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useDialogStore } from "@/stores/dialogStore";

import { DialogHost } from "./DialogHost";
import { ToastHost } from "./ToastHost";

/** Stacks, from the back: screens, sheets and menus, the dialog, the toast. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const isDialogVisible = useDialogStore((state) => state.isVisible);
  return (
    <>
      {/* TalkBack ignores accessibilityViewIsModal, so the content behind is hidden from it. */}
      <View aria-hidden={isDialogVisible} collapsable={false} style={styles.content}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      <DialogHost />
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
