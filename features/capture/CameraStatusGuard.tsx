import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RetryView } from "@/components/shared/RetryView";

import { PermissionDeniedView } from "./PermissionDeniedView";
import type { CameraStatus } from "./useCameraStatus";

interface CameraStatusGuardProps {
  camera: CameraStatus;
  children: ReactNode;
}

/** Shows `children` when the camera is available, and otherwise why it is not. */
export function CameraStatusGuard({ camera, children }: CameraStatusGuardProps): ReactNode {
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
        <RetryView
          title={t("capture.camera.errorTitle")}
          message={t("capture.camera.errorMessage")}
          onRetry={camera.retry}
        />
      );
  }
}
