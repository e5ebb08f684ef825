import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { Screen } from "@/components/shared/Screen";
import { StatusView } from "@/components/shared/StatusView";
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
      <StatusView graphic="library-outline" title={t(`common.${cause}.title`)} message={message}>
        <Button label={t("common.retry")} onPress={onRetry} />
      </StatusView>
    </Screen>
  );
}
