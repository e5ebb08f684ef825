import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DarkScreen } from "@/components/shared/DarkScreen";
import { IsbnScanner } from "@/features/bookSearch/IsbnScanner";
import { CameraStatusGuard } from "@/features/capture/CameraStatusGuard";
import { useCameraStatus } from "@/features/capture/useCameraStatus";
import { CloseHeader } from "@/features/shell/CloseHeader";
import type { ScreenProps } from "@/navigation/types";

export function BarcodeScannerScreen({ navigation }: ScreenProps<"BarcodeScanner">): ReactElement {
  const { t } = useTranslation();
  const camera = useCameraStatus();

  function handleScan(scannedIsbn: string): void {
    navigation.popTo("BookSearch", { scannedIsbn }, { merge: true });
  }

  return (
    <DarkScreen>
      <CloseHeader title={t("books.scanner.title")} />
      <CameraStatusGuard camera={camera}>
        <IsbnScanner onScan={handleScan} onError={camera.reportFailure} />
      </CameraStatusGuard>
    </DarkScreen>
  );
}
