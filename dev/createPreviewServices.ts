import { clipboard } from "@/services/device/clipboard";
import { connectivityMonitor } from "@/services/device/connectivityMonitor";
import { haptics } from "@/services/device/haptics";
import { imageProcessor } from "@/services/device/imageProcessor";
import { photoPicker } from "@/services/device/photoPicker";
import { openLibraryConnection } from "@/services/device/sqlConnection";
import type { PhotoPicker, Services, SqlConnection, TextRecognizer } from "@/services/types";

import { SampleCameraPreview } from "./camera/SampleCameraPreview";
import { FakeBookSearch } from "./FakeBookSearch";
import { loadTextRecognizer } from "./ocr/textRecognizer";
import { getPreviewOption } from "./previewOptions";
import { backupStore } from "./services/backupStore";
import { BrowserRangeSelectionView } from "./services/BrowserRangeSelectionView";
import { filePicker } from "./services/filePicker";
import { openImageStore } from "./services/imageStore";
import { shareSheet } from "./services/shareSheet";
import { viewCapture } from "./services/viewCapture";

const deniedPhotoPicker: PhotoPicker = {
  ...photoPicker,
  pickPhoto: async () => ({ status: "denied" }),
};

const failingTextRecognizer: TextRecognizer = {
  recognizeText: () => Promise.reject(new Error("Simulated failure: ocr=failed")),
};

let shouldFailNextOpen = getPreviewOption("database") === "failed";

async function openConnection(): Promise<SqlConnection> {
  if (shouldFailNextOpen) {
    shouldFailNextOpen = false;
    throw new Error("Simulated failure: database=failed");
  }
  return openLibraryConnection();
}

/** The device's adapters where they work in a browser, and stand-ins where they do not. */
export async function createPreviewServices(): Promise<Services> {
  const isCameraGranted = getPreviewOption("camera") !== "denied";
  return {
    openConnection,
    generateId: () => crypto.randomUUID(),
    getSystemLanguageTags: () => [...navigator.languages],
    hideSplashScreen: () => undefined,
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === "system" ? "light dark" : appearance;
    },
    openSystemSettings: async () => window.alert("On a phone, this opens the system settings."),
    backupStore,
    bookSearch: new FakeBookSearch(getPreviewOption("bookSearch") ?? "success"),
    cameraPermission: {
      isGranted: async () => isCameraGranted,
      requestAccess: async () => isCameraGranted,
    },
    clipboard,
    connectivityMonitor,
    filePicker,
    haptics,
    imageProcessor,
    imageStore: await openImageStore(),
    photoPicker: getPreviewOption("photos") === "denied" ? deniedPhotoPicker : photoPicker,
    shareSheet,
    textRecognizer:
      getPreviewOption("ocr") === "failed" ? failingTextRecognizer : await loadTextRecognizer(),
    viewCapture,
    CameraPreview: SampleCameraPreview,
    RangeSelectionView: BrowserRangeSelectionView,
  };
}
