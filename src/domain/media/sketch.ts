import { fitImageSize } from './imageSize';
import type { ImageSize, SketchStroke } from './types';

export const BLANK_SKETCH_SIZE: ImageSize = { widthPx: 900, heightPx: 1200 };

const PAGE_FRAME: ImageSize = { widthPx: 1200, heightPx: 1200 };

/** Returns the coordinate space of the strokes, which does not depend on the screen. */
export function getSketchPageSize(imageSize: ImageSize): ImageSize {
  return fitImageSize(imageSize, PAGE_FRAME);
}

/** Returns SVG path data. The first point repeats, so that a single tap draws a dot. */
export function formatStrokePath({ points }: SketchStroke): string {
  return `M${[...points.slice(0, 1), ...points].map((point) => point.join(' ')).join('L')}`;
}
