import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { StatusView } from "@/components/shared/StatusView";

export function NoMatchesView({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      graphic="search-outline"
      title={t("phrases.list.noMatchesTitle")}
      message={t("phrases.list.noMatchesMessage")}
    >
      <Button variant="text" label={t("phrases.list.clearFilters")} onPress={onClear} />
    </StatusView>
  );
}
