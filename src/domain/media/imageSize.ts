import type { ImageSize } from './types';

/** Scales `size`, up or down, to the largest size of the same proportions inside `frame`. */
export function fitImageSize(size: ImageSize, frame: ImageSize): ImageSize {
  const scale = Math.min(frame.widthPx / size.widthPx, frame.heightPx / size.heightPx);
  return {
    widthPx: Math.max(1, Math.round(size.widthPx * scale)),
    heightPx: Math.max(1, Math.round(size.heightPx * scale)),
  };
}

export function limitImageSize(size: ImageSize, maxSidePx: number): ImageSize {
  const sidePx = Math.min(maxSidePx, Math.max(size.widthPx, size.heightPx));
  return fitImageSize(size, { widthPx: sidePx, heightPx: sidePx });
}
