import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, size, spacing } from "@/theme";

import { BottomBar } from "./BottomBar";

/** The bottom bar, plus room for an error message under the focused field. */
const CARET_CLEARANCE = size.button + 2 * spacing.md + spacing.xxxl;

interface FormLayoutProps {
  submitButton: ReactNode;
  children: ReactNode;
}

/** Keeps the focused field and the submit button above the keyboard. */
export function FormLayout({ submitButton, children }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar>{submitButton}</BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.lg, padding: spacing.lg },
});
