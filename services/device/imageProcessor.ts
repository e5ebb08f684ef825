import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";

import type { ImageProcessor } from "@/services/types";

const JPEG_QUALITY = 0.8;

interface ImageSize {
  width: number;
  height: number;
}

/** Native bitmaps are released explicitly: a decoded camera photo takes tens of megabytes. */
async function runWithContext<Result>(
  imageUri: string,
  operation: (context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    return await operation(context);
  } finally {
    context.release();
  }
}

/** The rendered image has its EXIF orientation applied, unlike the size in the file's header. */
async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    image.release();
  }
}

/** React Native's `Image.getSize` caches by URI on Android, so it is stale after a rotation. */
export function readImageSize(imageUri: string): Promise<ImageSize> {
  return runWithContext(imageUri, measureImage);
}

export const imageProcessor: ImageProcessor = {
  prepareImage: (imageUri, maxLongEdge) =>
    runWithContext(imageUri, async (context) => {
      const { width, height } = await measureImage(context);
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      }
      return saveJpeg(context);
    }),

  rotateImage: (imageUri) => runWithContext(imageUri, (context) => saveJpeg(context.rotate(90))),
};
