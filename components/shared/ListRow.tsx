import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, size, spacing } from "@/theme";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An icon, tile or image. */
  leading?: ReactNode;
  /** A short value or count at the end of the row. */
  value?: string;
  /** Without it the row is static. */
  onPress?: () => void;
  hasChevron?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  onPress,
  hasChevron = onPress !== undefined,
  hasDivider = true,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divided];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="smallBody" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="label" color="textTertiary" style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-forward" size={20} color="textTertiary" />}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  texts: { flex: 1 },
  value: { maxWidth: "40%", textAlign: "right" },
}));
