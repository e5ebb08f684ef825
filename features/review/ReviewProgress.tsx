import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LiveText } from "@/components/primitives/LiveText";
import { createStylesHook, radius, readingColumn, spacing } from "@/theme";

interface ReviewProgressProps {
  currentIndex: number;
  totalCount: number;
}

export function ReviewProgress({ currentIndex, totalCount }: ReviewProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= currentIndex && styles.reached]} />
      ))}
      <LiveText variant="metadata" color="textTertiary" style={styles.position}>
        {t("common.position", { position: currentIndex + 1, totalCount })}
      </LiveText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    ...readingColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  reached: { backgroundColor: colors.primary },
  position: { marginLeft: spacing.sm, fontVariant: ["tabular-nums"] },
}));
