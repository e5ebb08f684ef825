import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { Button } from "@/components/primitives/Button";
import { StatusView } from "@/components/shared/StatusView";
import { useServices } from "@/provider/ServicesContext";

import { PermissionDeniedView } from "./PermissionDeniedView";

/** Null while the system's prompt is open. */
function useCameraAccess(): boolean | null {
  const { cameraPermission } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    function applyAnswer(answer: Promise<boolean>): void {
      answer.then(setIsGranted, () => setIsGranted(false));
    }
    applyAnswer(cameraPermission.requestAccess());
    // The user may come back from the system settings with access turned on.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") applyAnswer(cameraPermission.isGranted());
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return isGranted;
}

interface CameraGateProps {
  /** Renders the camera, which calls `onError` when it cannot start. */
  children: (onError: () => void) => ReactNode;
}

/** Asks for camera access, and explains a denial or a camera that does not start. */
export function CameraGate({ children }: CameraGateProps): ReactNode {
  const { t } = useTranslation();
  const isGranted = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === null) return null;
  if (!isGranted) return <PermissionDeniedView permission="camera" />;
  if (!hasFailed) return children(() => setHasFailed(true));
  return (
    <StatusView
      graphic="camera-outline"
      title={t("capture.camera.errorTitle")}
      message={t("capture.camera.errorMessage")}
    >
      <Button label={t("common.retry")} onPress={() => setHasFailed(false)} />
    </StatusView>
  );
}
