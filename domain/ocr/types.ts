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

/**
 * A line in reading coordinates: the page is rotated so that text runs along +x and later lines
 * have a greater y. That removes skew and lets vertical Japanese share the horizontal rules.
 */
export interface LayoutLine {
  text: string;
  left: number;
  right: number;
  centerY: number;
  /** The extent of the box across its text, in pixels. */
  thickness: number;
  /** The dy/dx that page curl or perspective leaves after the rotation. */
  slope: number;
  /** True for a line at a right angle to the body, such as a running head over vertical text. */
  isPerpendicular: boolean;
  /** Pixels from the nearer end of the line to the image border, along the reading direction. */
  borderDistance: number;
}

export interface PageLayout {
  lines: LayoutLine[];
  /** About one em of body text, in pixels. Distance thresholds are multiples of it. */
  lineSize: number;
  isVertical: boolean;
}

/** One printed line of a column. Distances are in line sizes. */
export interface TextRow {
  text: string;
  width: number;
  /** Distance from the column's left margin. */
  indent: number;
  /** Distance to the column's right margin. */
  trailingSpace: number;
  /** Distance from the previous row beyond the line pitch; 0 for a column's first row. */
  spaceBefore: number;
}

/** The lines above and below the body, each from left to right. */
export interface Margins {
  header: LayoutLine[];
  footer: LayoutLine[];
}
