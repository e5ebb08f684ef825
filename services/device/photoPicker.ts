import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "@/services/types";

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // Limited access on iOS counts as granted. Android 13 and later grant it without a prompt.
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: "denied" };

    const result = await launchImageLibraryAsync({ mediaTypes: "images" });
    const uri = result.assets?.[0]?.uri;
    return uri ? { status: "picked", uri } : { status: "cancelled" };
  },

  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    if (!result || !("assets" in result)) return null;
    return result.assets?.[0]?.uri ?? null;
  },
};
