import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { TabHeader } from "@/components/shared/TabHeader";
import { TagManager } from "@/features/tag/TagManager";

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.screenNames.Tags")} />
      <TagManager />
    </Screen>
  );
}
