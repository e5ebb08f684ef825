import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { TabHeader } from "@/components/shared/TabHeader";
import { BackHeader } from "@/features/shell/BackHeader";
import { UnlinkedSourceList } from "@/features/source/UnlinkedSourceList";

export function UnlinkedSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader />
      <TabHeader title={t("sources.unlinked.title")} />
      <UnlinkedSourceList />
    </Screen>
  );
}
