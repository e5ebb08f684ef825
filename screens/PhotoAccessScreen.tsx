import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { PermissionDeniedView } from "@/features/capture/PermissionDeniedView";
import { CloseHeader } from "@/features/shell/CloseHeader";

export function PhotoAccessScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CloseHeader title={t("capture.addSheet.photo.title")} />
      <PermissionDeniedView permission="photos" />
    </Screen>
  );
}
