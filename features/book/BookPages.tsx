import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Card } from "@/components/shared/Card";
import type { SourceSummary } from "@/database/queries/sources";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { PageThumbnail } from "@/features/source/PageThumbnail";
import { formatDate, formatPageLabel } from "@/i18n/formatters";
import { spacing } from "@/theme";

function PageCard({ page }: { page: SourceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Card
      onPress={() => navigation.navigate("SourceDetail", { sourceId: page.id })}
      style={styles.card}
    >
      <PageThumbnail imagePath={page.imagePaths[0]} width={48} />
      <View style={styles.texts}>
        <AppText variant="button" numberOfLines={1}>
          {formatPageLabel(t, page.pageLabel) ?? t("sources.unnumbered")}
        </AppText>
        <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
          {formatDate(t, page.createdAt, "short")}
        </AppText>
        <AppText variant="metadata" color="textTertiary" numberOfLines={1}>
          {page.comment ?? page.textPrefix}
        </AppText>
      </View>
    </Card>
  );
}

export function BookPages({ pages }: { pages: readonly SourceSummary[] }): ReactElement {
  return (
    <FlashList
      horizontal
      data={pages}
      keyExtractor={(page) => page.id}
      showsHorizontalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <PageCard page={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  card: { width: 228, marginRight: spacing.sm, paddingHorizontal: spacing.md },
  texts: { flex: 1 },
});
