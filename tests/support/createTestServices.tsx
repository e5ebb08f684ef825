import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

import { FakeBookSearch } from "@/dev/FakeBookSearch";
import { RangeSelectionView } from "@/services/device/RangeSelectionView";
import type { CameraPreviewProps, Services } from "@/services/types";

import { createLibraryServices } from "./createTestLibrary";
import { createNodeBackupStore } from "./nodeFiles";
import { openNodeConnection } from "./openNodeConnection";
import { createTemporaryDirectory } from "./temporaryFiles";

/** Fakes for `<App>`, around real SQLite and the phone's own `RangeSelectionView`. */
export function createTestServices() {
  const connection = openNodeConnection();
  const takePhoto = jest.fn();

  function FakeCameraPreview({ ref, onReady, ...props }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady?.(), [onReady]);
    return <View testID="camera" {...props} />;
  }

  const services = {
    ...createLibraryServices(connection),
    getSystemLanguageTags: jest.fn(() => ["en-GB"]),
    hideSplashScreen: jest.fn(),
    setNativeAppearance: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    backupStore: createNodeBackupStore(createTemporaryDirectory()),
    bookSearch: new FakeBookSearch(),
    cameraPermission: {
      isGranted: jest.fn(async () => true),
      requestAccess: jest.fn(async () => true),
    },
    clipboard: { readText: jest.fn(async () => ""), writeText: jest.fn(), writeImage: jest.fn() },
    connectivityMonitor: {
      isOnline: jest.fn(async () => true),
      subscribe: jest.fn(() => () => undefined),
    },
    filePicker: { pickFile: jest.fn(), pickDirectory: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    photoPicker: { pickPhoto: jest.fn(), getPendingPhotoUri: jest.fn().mockResolvedValue(null) },
    shareSheet: { shareText: jest.fn(), shareImage: jest.fn() },
    viewCapture: { captureFile: jest.fn(), captureBase64: jest.fn() },
    CameraPreview: FakeCameraPreview,
    RangeSelectionView,
  } satisfies Services;

  return { ...services, connection, takePhoto };
}

export type TestServices = ReturnType<typeof createTestServices>;
