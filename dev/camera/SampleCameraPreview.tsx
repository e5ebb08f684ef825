import type { ReactElement } from "react";
import { View } from "react-native";

import { DESK_COLOR } from "@/dev/drawing/drawPage";
import type { CameraPreviewProps } from "@/services/types";

import { SampleBackCover } from "./SampleBackCover";
import { SamplePages } from "./SamplePages";

export function SampleCameraPreview({
  ref,
  onReady,
  onError,
  onBarcode,
  style,
}: CameraPreviewProps): ReactElement {
  return (
    <View style={[style, { backgroundColor: DESK_COLOR }]}>
      {onBarcode ? (
        <SampleBackCover onReady={onReady} onBarcode={onBarcode} />
      ) : (
        <SamplePages ref={ref} onReady={onReady} onError={onError} />
      )}
    </View>
  );
}
