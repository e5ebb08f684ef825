import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/services/types";

/** A browser has no cache directory, so the temporary file is a data URI. */
export const viewCapture: ViewCapture = {
  captureFile: (view) => captureRef(view, { result: "data-uri" }),
  captureBase64: (view) => captureRef(view, { result: "base64" }),
};
