import { type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";

import type { CameraPreviewProps } from "@/services/types";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13"] };

export function CameraPreview({
  ref,
  isFlashOn = false,
  onReady,
  onError,
  onBarcode,
  style,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) throw new Error("takePhoto was called on an unmounted CameraPreview");
      return photo.uri;
    },
  }));

  // `autofocus` stays unset: "on" focuses once and then locks, and the default is continuous.
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash={isFlashOn ? "on" : "off"}
      barcodeScannerSettings={onBarcode && BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && ((barcode) => onBarcode(barcode.data))}
      onCameraReady={onReady}
      onMountError={() => onError()}
      style={style}
    />
  );
}
