import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { spacing } from "@/theme";

interface SheetBodyProps {
  title?: string;
  /** Stays visible below the scrolling children. */
  footer?: ReactNode;
  /** Insets and spaces the children. Rows, which have their own inset, leave it off. */
  isPadded?: boolean;
  children: ReactNode;
}

export function SheetBody({
  title,
  footer,
  isPadded = false,
  children,
}: SheetBodyProps): ReactElement {
  return (
    <>
      {title !== undefined && <SheetTitle title={title} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={isPadded && styles.padded}
      >
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

export function SheetTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
