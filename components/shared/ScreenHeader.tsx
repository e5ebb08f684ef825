import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { createStylesHook, size, spacing } from "@/theme";

interface ScreenHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.flexible]}>{leading}</View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="screenTitle"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing, title !== undefined && styles.flexible]}>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.header,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  side: { flexDirection: "row", alignItems: "center" },
  flexible: { flex: 1 },
  trailing: { justifyContent: "flex-end" },
  title: { maxWidth: "46%" },
}));
