import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { ColorDot } from "@/components/primitives/ColorDot";
import { radius, spacing, tintColor } from "@/theme";

interface TagChipsProps {
  tags: readonly { id: string; name: string; color: string }[];
  /** Further tags are shown as a count. */
  maxCount?: number;
  /** Follows the last chip. */
  children?: ReactNode;
}

export function TagChips({ tags, maxCount = Infinity, children }: TagChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {tags.slice(0, maxCount).map((tag) => (
        <View key={tag.id} style={[styles.chip, { backgroundColor: tintColor(tag.color) }]}>
          <ColorDot color={tag.color} />
          <AppText variant="chip" numberOfLines={1} style={styles.name}>
            {tag.name}
          </AppText>
        </View>
      ))}
      {tags.length > maxCount && (
        <AppText variant="chip" color="textTertiary">
          {t("common.moreCount", { hiddenCount: tags.length - maxCount })}
        </AppText>
      )}
      {children}
    </View>
  );
}

const CHIP_GAP = spacing.xs + spacing.xxs;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: CHIP_GAP },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: CHIP_GAP,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  name: { flexShrink: 1 },
});
