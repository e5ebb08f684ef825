import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { size, spacing } from "@/theme";

interface TabHeaderProps {
  title: ReactNode;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="tabTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs + spacing.xxs,
  },
  title: { flex: 1 },
});
