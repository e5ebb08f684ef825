import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useServices } from "@/provider/ServicesContext";

import { reportSharingResult } from "./reportSharingResult";

const IMAGE_FILE_NAME = "keepline-quote.png";

interface QuoteImageActions {
  copyImage: () => Promise<void>;
  saveImage: () => Promise<void>;
  /** Null where the share sheet cannot take an image. */
  shareImage: (() => Promise<void>) | null;
}

export function useQuoteImageActions(cardRef: RefObject<View | null>): QuoteImageActions {
  const { t } = useTranslation();
  const { clipboard, filePicker, imageStore, shareSheet, viewCapture } = useServices();
  const { shareImage } = shareSheet;

  function getCard(): View {
    if (!cardRef.current) throw new Error("cardRef is not attached to a view");
    return cardRef.current;
  }

  async function runWithImageFile<Result>(
    action: (temporaryUri: string) => Promise<Result>,
  ): Promise<Result> {
    const temporaryUri = await viewCapture.captureFile(getCard());
    try {
      return await action(temporaryUri);
    } finally {
      await imageStore.deleteTemporaryFile(temporaryUri);
    }
  }

  async function writeToClipboard(): Promise<string> {
    await clipboard.writeImage(await viewCapture.captureBase64(getCard()));
    return t("phrases.image.copied");
  }

  async function writeToDirectory(): Promise<string | undefined> {
    const directory = await filePicker.pickDirectory();
    if (!directory) return undefined;
    const fileName = await runWithImageFile((uri) => directory.copyFile(IMAGE_FILE_NAME, uri));
    return t("phrases.image.saved", { fileName });
  }

  return {
    copyImage: () => reportSharingResult(t, writeToClipboard),
    saveImage: () => reportSharingResult(t, writeToDirectory),
    shareImage: shareImage && (() => reportSharingResult(t, () => runWithImageFile(shareImage))),
  };
}
