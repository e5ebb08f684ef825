import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";

import { StatusView } from "./StatusView";

interface RetryViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RetryView({ title, message, onRetry }: RetryViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView graphic="alert-circle-outline" title={title} message={message}>
      <Button label={t("common.retry")} onPress={onRetry} />
    </StatusView>
  );
}
