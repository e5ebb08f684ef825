import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";

import type { Services, SqlConnection } from "@/services/types";

import { createBookSearch } from "./bookSearch";
import { cameraPermission } from "./cameraPermission";
import { CameraPreview } from "./CameraPreview";
import { clipboard } from "./clipboard";
import { connectivityMonitor } from "./connectivityMonitor";
import { addTruncationCheck } from "./files/addTruncationCheck";
import { backupStore } from "./files/backupStore";
import { filePicker } from "./files/filePicker";
import { prepareImageDirectory } from "./files/imageDirectory";
import { createImageStore } from "./files/imageStore";
import { clearTemporaryFiles } from "./files/temporaryFiles";
import { haptics } from "./haptics";
import { imageProcessor } from "./imageProcessor";
import { photoPicker } from "./photoPicker";
import { RangeSelectionView } from "./RangeSelectionView";
import { shareSheet } from "./shareSheet";
import { openLibraryConnection } from "./sqlConnection";
import { textRecognizer } from "./textRecognizer";
import { viewCapture } from "./viewCapture";

const OPEN_LIBRARY_URL = "https://openlibrary.org";
const NETWORK_TIMEOUT_MS = 10_000;

/** Directories are prepared here so that a failure reaches the start-up error screen. */
async function openConnection(): Promise<SqlConnection> {
  clearTemporaryFiles();
  prepareImageDirectory();
  return openLibraryConnection();
}

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();

  return {
    openConnection,
    generateId: randomUUID,
    getSystemLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    hideSplashScreen: SplashScreen.hide,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    openSystemSettings: openSettings,
    backupStore,
    bookSearch: createBookSearch({
      baseUrl: OPEN_LIBRARY_URL,
      timeoutMs: NETWORK_TIMEOUT_MS,
      connectivityMonitor,
    }),
    cameraPermission,
    clipboard,
    connectivityMonitor,
    filePicker,
    haptics,
    imageProcessor: addTruncationCheck(imageProcessor),
    imageStore: createImageStore({ downloadTimeoutMs: NETWORK_TIMEOUT_MS }),
    photoPicker,
    shareSheet,
    textRecognizer,
    viewCapture,
    CameraPreview,
    RangeSelectionView,
  };
}
