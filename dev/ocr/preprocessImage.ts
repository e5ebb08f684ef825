import { createCanvasContext, loadImage } from "@/dev/drawing/canvas";

/** Of the long edge. It blurs the letters away and leaves only the lighting. */
const BLUR_RADIUS_RATIO = 0.012;
const GRID_SIZE = 4;

/** Tesseract applies one threshold to the whole image, so it would lose the text in a shadow. */
export async function normalizeLighting(imageUri: string): Promise<HTMLCanvasElement> {
  const image = await loadImage(imageUri);
  const context = createCanvasContext(image.width, image.height);
  context.filter = "grayscale(1)";
  context.drawImage(image, 0, 0);

  // Colour dodge with an inverted copy divides each pixel by the same pixel of the copy.
  const blurRadius = Math.max(image.width, image.height) * BLUR_RADIUS_RATIO;
  context.globalCompositeOperation = "color-dodge";
  context.filter = `blur(${blurRadius}px) invert(1)`;
  context.drawImage(context.canvas, 0, 0);
  return context.canvas;
}

/** Returns the grid cell with the most detail, which is the one that compresses least. */
export function cropDensestRegion(image: HTMLCanvasElement): HTMLCanvasElement {
  const width = Math.ceil(image.width / GRID_SIZE);
  const height = Math.ceil(image.height / GRID_SIZE);
  const cells = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const context = createCanvasContext(width, height);
    context.drawImage(image, -width * (index % GRID_SIZE), -height * Math.floor(index / GRID_SIZE));
    return { canvas: context.canvas, size: context.canvas.toDataURL("image/jpeg", 0.3).length };
  });
  return cells.reduce((densest, cell) => (cell.size > densest.size ? cell : densest)).canvas;
}
