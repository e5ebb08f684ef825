import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";

import type { ImageProcessor } from "@/services/types";

const JPEG_QUALITY = 0.8;

/** Releases the native bitmaps at once: a camera photo takes tens of megabytes when decoded. */
async function writeTransformedJpeg(
  imageUri: string,
  applyTransform: (context: ImageManipulatorContext) => unknown,
): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    await applyTransform(context);
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

async function limitLongEdge(context: ImageManipulatorContext, maxLongEdge: number): Promise<void> {
  // The rendered image has its EXIF orientation applied, unlike the size in the file's header.
  const uprightImage = await context.renderAsync();
  const { width, height } = uprightImage;
  uprightImage.release();

  if (Math.max(width, height) > maxLongEdge) {
    context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
  }
}

export const imageProcessor: ImageProcessor = {
  prepareImage: (imageUri, maxLongEdge) =>
    writeTransformedJpeg(imageUri, (context) => limitLongEdge(context, maxLongEdge)),
  rotateImage: (imageUri) => writeTransformedJpeg(imageUri, (context) => context.rotate(90)),
};
