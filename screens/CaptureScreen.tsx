import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives/IconButton";
import { DarkScreen } from "@/components/shared/DarkScreen";
import { CameraStatusGuard } from "@/features/capture/CameraStatusGuard";
import { useCameraStatus } from "@/features/capture/useCameraStatus";
import { useCaptureTitle } from "@/features/capture/useCaptureTitle";
import { Viewfinder } from "@/features/capture/Viewfinder";
import { CloseHeader } from "@/features/shell/CloseHeader";
import type { ScreenProps } from "@/navigation/types";

export function CaptureScreen({ route }: ScreenProps<"Capture">): ReactElement {
  const { t } = useTranslation();
  const camera = useCameraStatus();
  const title = useCaptureTitle(route.params);
  const [isFlashOn, setIsFlashOn] = useState(false);
  return (
    <DarkScreen>
      <CloseHeader title={title}>
        {camera.state === "available" && (
          <IconButton
            icon={isFlashOn ? "flash" : "flash-off-outline"}
            color={isFlashOn ? "marker" : "textPrimary"}
            label={isFlashOn ? t("capture.camera.flashOff") : t("capture.camera.flashOn")}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )}
      </CloseHeader>
      <CameraStatusGuard camera={camera}>
        <Viewfinder request={route.params} isFlashOn={isFlashOn} onError={camera.reportFailure} />
      </CameraStatusGuard>
    </DarkScreen>
  );
}
