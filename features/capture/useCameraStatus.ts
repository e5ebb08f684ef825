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
    function applyAnswer(answer: Promise<boolean>): void {
      answer.then(
        (isGranted) => setState(isGranted ? "available" : "denied"),
        () => setState("failed"),
      );
    }
    applyAnswer(cameraPermission.requestAccess());
    // The user may come back from the system settings with access turned on.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") applyAnswer(cameraPermission.isGranted());
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return { state, reportFailure: () => setState("failed"), retry: () => setState("available") };
}
