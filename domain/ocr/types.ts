export interface OcrLine {
  text: string;
  /** Axis-aligned bounding box in image pixels. ML Kit may omit geometry on Android. */
  frame?: { left: number; top: number; width: number; height: number };
  /** Four corners, clockwise from the top left of the line. */
  cornerPoints?: readonly { x: number; y: number }[];
}

/** A recogniser's output for one image. The order of `blocks` is not the reading order. */
export interface OcrPage {
  imageWidth: number;
  imageHeight: number;
  blocks: { lines: OcrLine[] }[];
}
