import { NewerFormatError } from "@/database/applyMigrations";
import { MIGRATIONS } from "@/database/migrations";
import { clipboard } from "@/services/device/clipboard";
import { connectivityMonitor } from "@/services/device/connectivityMonitor";
import { haptics } from "@/services/device/haptics";
import { imageProcessor } from "@/services/device/imageProcessor";
import { photoPicker } from "@/services/device/photoPicker";
import { openLibraryConnection } from "@/services/device/sqlConnection";
import type { PhotoPicker, Services, SqlConnection, TextRecognizer } from "@/services/types";

import { SampleCameraPreview } from "./camera/SampleCameraPreview";
import { FakeBookSearch } from "./FakeBookSearch";
import { injectFault } from "./injectFault";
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

async function openConnection(): Promise<SqlConnection> {
  if (getPreviewOption("schema") === "newer") {
    throw new NewerFormatError(MIGRATIONS.length + 1, MIGRATIONS.length);
  }
  const connection = await openLibraryConnection();
  return { ...connection, executeStatement: injectFault("database", connection.executeStatement) };
}

async function isCameraGranted(): Promise<boolean> {
  const cameraOption = getPreviewOption("camera");
  if (cameraOption === "failed") throw new Error("Simulated failure: camera=failed");
  return cameraOption !== "denied";
}

/** The device's adapters where they work in a browser, and stand-ins where they do not. */
export async function createPreviewServices(): Promise<Services> {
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
    cameraPermission: { isGranted: isCameraGranted, requestAccess: isCameraGranted },
    clipboard,
    connectivityMonitor,
    filePicker,
    haptics,
    imageProcessor: {
      prepareImage: injectFault("images", imageProcessor.prepareImage),
      rotateImage: injectFault("images", imageProcessor.rotateImage),
    },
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
