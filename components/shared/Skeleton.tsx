import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";

import { createStylesHook, radius, spacing } from "@/theme";
import { useTransitionProgress } from "@/theme/motion";

const ROW_COUNT = 4;
const LINE_WIDTHS = ["94%", "68%", "36%"] as const;

/** Fades in, so that a query that answers at once shows no flash. */
export function Skeleton({ hasCovers = false }: { hasCovers?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useTransitionProgress(true);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {hasCovers && <View style={styles.cover} />}
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  cover: {
    width: 56,
    height: 84,
    borderRadius: spacing.xs,
    backgroundColor: colors.controlBackground,
  },
  lines: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
  line: { height: 14, borderRadius: radius.round, backgroundColor: colors.controlBackground },
}));
