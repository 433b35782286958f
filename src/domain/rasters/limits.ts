import range from 'lodash/range';

import { AppError } from '@/domain/errors/AppError';
import type { ImageSize } from '@/domain/media/types';

import { countTiles, type TilePyramid } from './tileGrid';
import type { DecodingCost } from './types';

const MAX_FILE_GIGABYTES = 2;
const MAX_MEGAPIXELS = 1000;

/** Three times what the largest image needs when it is turned by 45°. */
const MAX_TILE_COUNT = 50_000;

/** Leaves room for the web view itself and the open tiles within 500 MB. */
const MAX_DECODING_BYTES = 360e6;

export function checkFileSize(fileName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_GIGABYTES * 1e9) {
    throw new AppError(
      'rasters.errors.fileTooLarge',
      `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_GIGABYTES} GB`,
      { fileName, limit: MAX_FILE_GIGABYTES },
    );
  }
}

export function checkPixelCount(fileName: string, { widthPx, heightPx }: ImageSize): void {
  if (widthPx * heightPx > MAX_MEGAPIXELS * 1e6) {
    throw new AppError(
      'rasters.errors.tooManyPixels',
      `widthPx=${widthPx} by heightPx=${heightPx} exceeds ${MAX_MEGAPIXELS} megapixels`,
      { fileName, limit: MAX_MEGAPIXELS },
    );
  }
}

/** Refuses georeferencing that stretches the pixels far more in one direction than in the other. */
export function checkTileCount({ bounds, maxZoom }: TilePyramid): void {
  const tileCount = countTiles(bounds, maxZoom);
  if (tileCount > MAX_TILE_COUNT) {
    throw new AppError(
      'rasters.errors.distorted',
      `tileCount=${tileCount} exceeds ${MAX_TILE_COUNT}`,
    );
  }
}

/** Returns the lowest reduction level that fits the memory limit: 0 is full resolution. */
export function findReductionLevel(fileName: string, cost: DecodingCost): number {
  const reductionLevel = range(cost.maxReductionLevel + 1).find(
    (level) => cost.fixedBytes + cost.scalableBytes / 4 ** level <= MAX_DECODING_BYTES,
  );
  if (reductionLevel === undefined) {
    throw new AppError(
      'rasters.errors.exceedsMemory',
      `cost=${JSON.stringify(cost)} exceeds ${MAX_DECODING_BYTES} bytes at every level`,
      { fileName },
    );
  }
  return reductionLevel;
}
