import range from 'lodash/range';

import type { Bounds } from '@/domain/geometry/types';
import type { ImageSize } from '@/domain/media/types';

/** Divides an image into the blocks in which it is decoded. Sizes are at full resolution. */
export interface BlockGrid extends ImageSize {
  blockSize: ImageSize;
}

export interface BlockSource extends BlockGrid {
  /** True for palette and 1-bit images, whose sharp edges JPEG would blur. */
  isLineArt: boolean;
  /** Returns the block at the resolution of the job's reduction level. */
  decodeBlock(block: Bounds): Promise<CanvasRenderingContext2D>;
}

/** Lists the blocks that intersect `window`, which lies within the image. */
export function listBlocks({ widthPx, heightPx, blockSize }: BlockGrid, window: Bounds): Bounds[] {
  const [left, top, right, bottom] = window;
  return range(top - (top % blockSize.heightPx), bottom, blockSize.heightPx).flatMap((y) =>
    range(left - (left % blockSize.widthPx), right, blockSize.widthPx).map((x): Bounds => [
      x,
      y,
      Math.min(x + blockSize.widthPx, widthPx),
      Math.min(y + blockSize.heightPx, heightPx),
    ]),
  );
}

export function computeReducedSize(
  [left, top, right, bottom]: Bounds,
  reductionLevel: number,
): ImageSize {
  const scale = 2 ** reductionLevel;
  return {
    widthPx: Math.ceil((right - left) / scale),
    heightPx: Math.ceil((bottom - top) / scale),
  };
}
