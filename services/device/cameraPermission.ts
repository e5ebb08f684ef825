import { Camera } from "expo-camera";

import type { CameraPermission } from "@/services/types";

export const cameraPermission: CameraPermission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
