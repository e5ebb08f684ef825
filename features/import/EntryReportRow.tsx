import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import type { AdjustmentReason } from "@/domain/import/plan/types";
import type { EntryReport, SkipReason } from "@/domain/import/types";
import { MAX_LENGTH } from "@/domain/limits";
import { joinMetadata } from "@/i18n/formatters";
import { createStylesHook, spacing } from "@/theme";

// A skipped entry has no length limit, and native text layout measures all of a clipped string.
const MAX_RENDERED_LENGTH = 400;

interface EntryReportRowProps {
  report: EntryReport<SkipReason | AdjustmentReason>;
}

export function EntryReportRow({ report }: EntryReportRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entryNumber, reason, bookTitle, text } = report;
  return (
    <View accessible style={styles.row}>
      <AppText variant="pill">{t(`import.reasons.${reason}`, { maxLength: MAX_LENGTH })}</AppText>
      {text !== "" && (
        <AppText variant="smallReading" color="textSecondary" numberOfLines={2}>
          {text.slice(0, MAX_RENDERED_LENGTH)}
        </AppText>
      )}
      <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
        {joinMetadata(
          t("import.preview.entryNumber", { entryNumber }),
          bookTitle?.slice(0, MAX_RENDERED_LENGTH),
        )}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
}));
