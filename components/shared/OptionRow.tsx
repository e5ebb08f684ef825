import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, spacing } from "@/theme";

import { CheckCircle } from "./CheckCircle";

interface OptionRowProps {
  role: "checkbox" | "radio";
  label: string;
  detail?: string | null;
  leading?: ReactNode;
  isChecked: boolean;
  hasDivider?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  detail,
  leading,
  isChecked,
  hasDivider = true,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-label={label} aria-checked={isChecked} onPress={onPress}>
      <View style={[styles.row, hasDivider && styles.divided]}>
        {leading}
        <View style={styles.texts}>
          <AppText numberOfLines={2}>{label}</AppText>
          {detail && (
            <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
        <CheckCircle isChecked={isChecked} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 46,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  texts: { flex: 1 },
}));
