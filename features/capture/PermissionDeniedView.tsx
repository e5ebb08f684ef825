import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { StatusView } from "@/components/shared/StatusView";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";
import { showErrorToast } from "@/stores/toastStore";

const PERMISSION_ICONS = { camera: "camera-outline", photos: "images-outline" } as const;

export function PermissionDeniedView({
  permission,
}: {
  permission: "camera" | "photos";
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const services = useServices();
  return (
    <StatusView
      graphic={PERMISSION_ICONS[permission]}
      title={t(`capture.denied.${permission}.title`)}
      message={t(`capture.denied.${permission}.message`)}
    >
      <Button
        label={t("common.openSettings")}
        onPress={() =>
          services.openSystemSettings().catch(() => showErrorToast(t("common.actionFailed")))
        }
      />
      <Button variant="text" label={t("common.notNow")} onPress={navigation.goBack} />
    </StatusView>
  );
}
