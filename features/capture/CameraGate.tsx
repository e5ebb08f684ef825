import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { StatusView } from "@/components/shared/StatusView";

import { PermissionDeniedView } from "./PermissionDeniedView";
import type { CameraStatus } from "./useCameraStatus";

interface CameraGateProps {
  camera: CameraStatus;
  children: ReactNode;
}

/** Shows `children` when the camera is available, and otherwise why it is not. */
export function CameraGate({ camera, children }: CameraGateProps): ReactNode {
  const { t } = useTranslation();
  switch (camera.state) {
    case "requesting":
      return null;
    case "available":
      return children;
    case "denied":
      return <PermissionDeniedView permission="camera" />;
    case "failed":
      return (
        <StatusView
          graphic="camera-outline"
          title={t("capture.camera.errorTitle")}
          message={t("capture.camera.errorMessage")}
        >
          <Button label={t("common.retry")} onPress={camera.retry} />
        </StatusView>
      );
  }
}
