import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/components/shared/Screen";
import { TabHeader } from "@/components/shared/TabHeader";
import { BackHeader } from "@/features/shell/BackHeader";
import { UnlinkedSourceList } from "@/features/source/UnlinkedSourceList";
import { spacing } from "@/theme";

export function UnlinkedSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader />
      <View style={{ paddingTop: spacing.sm }}>
        <TabHeader title={t("sources.unlinked.title")} />
      </View>
      <UnlinkedSourceList />
    </Screen>
  );
}
