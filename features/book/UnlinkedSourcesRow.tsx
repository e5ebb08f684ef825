import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { countPageSources } from "@/database/queries/sources";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

export function UnlinkedSourcesRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: pageCount } = useLibraryQuery(["unlinkedSourceCount"], (handle) =>
    countPageSources(handle, null),
  );
  if (!pageCount) return null;

  const icon = (
    <View style={styles.icon}>
      <Icon name="documents-outline" color="textTertiary" />
    </View>
  );
  return (
    <ListRow
      title={t("sources.unlinked.title")}
      value={t("sources.unlinked.count", { pageCount })}
      leading={icon}
      onPress={() => navigation.navigate("UnlinkedSources")}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the title with the book titles above it.
  icon: { width: 60, alignItems: "center" },
});
