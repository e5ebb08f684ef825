import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";

import type { TextRecognizer } from "@/services/types";

import { readImageSize } from "./imageProcessor";

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // This also rejects a missing or undecodable file, which the iOS module does not check for.
    const { width, height } = await readImageSize(imageUri);
    // The Japanese model reads Latin script too.
    const result = await TextRecognition.recognize(imageUri, TextRecognitionScript.JAPANESE);

    return {
      imageWidth: width,
      imageHeight: height,
      blocks: result.blocks.map((block) => ({
        lines: block.lines.map(({ text, frame, cornerPoints }) => ({ text, frame, cornerPoints })),
      })),
    };
  },
};
