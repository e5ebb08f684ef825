import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import type { ImportPlan } from "@/domain/import/plan/types";
import { MAX_LENGTH } from "@/domain/limits";
import { useLanguage } from "@/i18n/useLanguage";
import { createStylesHook, radius, spacing } from "@/theme";

interface ImportSummaryProps {
  plan: ImportPlan;
}

/** The plan's counts, and a sentence for each thing that the user might not expect. */
export function ImportSummary({ plan }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const shortened = plan.adjustedEntries.filter(({ reason }) => reason === "phraseShortened");
  const totals = [
    { key: "phrases", count: plan.phraseCount },
    { key: "books", count: plan.bookCount },
    { key: "duplicates", count: plan.duplicateCount },
    { key: "skipped", count: plan.skippedEntries.length },
  ] as const;
  const notices = [
    { key: "duplicates", icon: "copy-outline", count: plan.duplicateCount },
    { key: "shortened", icon: "document-text-outline", count: shortened.length },
    { key: "undated", icon: "calendar-outline", count: plan.undatedCount },
    { key: "newTags", icon: "pricetag-outline", count: plan.newTagNames.length },
  ] as const;

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="heading">
        {t(plan.phraseCount > 0 ? "import.preview.title" : "import.preview.emptyTitle")}
      </AppText>
      <View style={styles.totals}>
        {totals.map(({ key, count }) => {
          const label = t(`import.preview.counts.${key}`, { count });
          const value = count.toLocaleString(language);
          const accessibilityLabel = t("common.labelWithValue", { label, value });
          return (
            <View key={key} accessible aria-label={accessibilityLabel} style={styles.total}>
              <AppText variant="heading" color={key === "phrases" ? "primary" : "textPrimary"}>
                {value}
              </AppText>
              <AppText variant="chip" color="textTertiary">
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
      {notices
        .filter(({ count }) => count > 0)
        .map(({ key, icon, count }) => (
          <View key={key} style={styles.notice}>
            <Icon name={icon} size={18} color="textTertiary" />
            <AppText variant="smallBody" color="textSecondary" style={styles.noticeText}>
              {t(`import.preview.${key}`, { count, maxLength: MAX_LENGTH })}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: spacing.md },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  total: { flexGrow: 1, alignItems: "center", minWidth: "21%" },
  notice: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  noticeText: { flex: 1 },
}));
