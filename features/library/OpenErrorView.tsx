import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RetryView } from "@/components/shared/RetryView";
import { Screen } from "@/components/shared/Screen";
import { NewerFormatError } from "@/database/applyMigrations";

import { isStorageFullError } from "./isStorageFullError";

interface OpenErrorViewProps {
  error: Error;
  onRetry: () => void;
}

export function OpenErrorView({ error, onRetry }: OpenErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const cause = error instanceof NewerFormatError ? "newerFormat" : "openError";
  const message = isStorageFullError(error)
    ? t("common.storageFull")
    : t(`common.${cause}.message`);
  return (
    <Screen>
      <RetryView title={t(`common.${cause}.title`)} message={message} onRetry={onRetry} />
    </Screen>
  );
}
