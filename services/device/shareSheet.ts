import { Platform, Share } from "react-native";

import type { ShareSheet } from "@/services/types";

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

async function shareImage(temporaryUri: string): Promise<void> {
  await Share.share({ url: temporaryUri });
}

export const shareSheet: ShareSheet = {
  shareText,
  shareImage: Platform.OS === "ios" ? shareImage : null,
};
