import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/provider/ServicesContext";

export interface CameraStatus {
  state: "requesting" | "denied" | "failed" | "available";
  reportFailure: () => void;
  retry: () => void;
}

/** Asks for camera access on mount. */
export function useCameraStatus(): CameraStatus {
  const { cameraPermission } = useServices();
  const [state, setState] = useState<CameraStatus["state"]>("requesting");

  useEffect(() => {
    function applyPermissionResult(result: Promise<boolean>): void {
      result.then(
        (isGranted) => setState(isGranted ? "available" : "denied"),
        () => setState("failed"),
      );
    }
    applyPermissionResult(cameraPermission.requestAccess());
    // The user may come back from the system settings with access turned on.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") applyPermissionResult(cameraPermission.isGranted());
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return { state, reportFailure: () => setState("failed"), retry: () => setState("available") };
}
