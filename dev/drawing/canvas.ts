const JPEG_QUALITY = 0.8;

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`No 2D canvas context: width=${width}, height=${height}`);
  return context;
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** Returns a data URI. */
export function encodeJpeg(context: CanvasRenderingContext2D): string {
  return context.canvas.toDataURL("image/jpeg", JPEG_QUALITY);
}
