import { File } from "expo-file-system";
import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/services/types";

import { createTemporaryFile } from "./files/temporaryFiles";

/** The iOS share sheet shows this name and sends the file under it. */
const CAPTURE_FILE_NAME = "Keepline.png";

export const viewCapture: ViewCapture = {
  async captureFile(view) {
    // iOS returns a bare path. Android returns a URI, which can be on external storage.
    const location = await captureRef(view, { format: "png", result: "tmpfile" });
    const file = new File(location.startsWith("/") ? `file://${location}` : location);
    await file.move(createTemporaryFile(CAPTURE_FILE_NAME));
    return file.uri;
  },

  captureBase64: async (view) => captureRef(view, { format: "png", result: "base64" }),
};
