import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";

import { StatusView } from "./StatusView";

export function LoadErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      graphic="alert-circle-outline"
      title={t("common.loadError.title")}
      message={t("common.loadError.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </StatusView>
  );
}
