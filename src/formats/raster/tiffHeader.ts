import sumBy from 'lodash/sumBy';

import type { ByteSource } from '@/platform/files';

import { readTiffGeoreferencing } from './geoKeys';
import { readTiffTags } from './tiffDirectory';
import type { ImageHeader } from './types';
import { createUnsupportedEncodingError } from './unsupportedEncoding';

/** None, LZW, JPEG, deflate, PackBits, legacy deflate, LERC, Zstandard and WebP. */
const SUPPORTED_COMPRESSIONS = [1, 5, 7, 8, 32773, 32946, 34887, 50000, 50001];

export async function readTiffHeader(source: ByteSource): Promise<ImageHeader> {
  const tags = await readTiffTags(source);
  const compression = tags.compression?.[0] ?? 1;
  if (!SUPPORTED_COMPRESSIONS.includes(compression)) {
    throw createUnsupportedEncodingError(`Unsupported TIFF compression=${compression}`);
  }
  const widthPx = tags.imageWidth?.[0] ?? 0;
  const heightPx = tags.imageLength?.[0] ?? 0;
  const stripHeightPx = Math.min(tags.rowsPerStrip?.[0] ?? heightPx, heightPx);
  const blockPixelCount =
    (tags.tileWidth?.[0] ?? widthPx) * (tags.tileLength?.[0] ?? stripHeightPx);
  const bytesPerPixel = sumBy(tags.bitsPerSample ?? [1], (bitCount) => Math.ceil(bitCount / 8));
  return {
    format: 'tiff',
    widthPx,
    heightPx,
    ...readTiffGeoreferencing(tags),
    // The samples of a block exist twice while it is decoded, and so do its RGBA pixels.
    decodingCost: {
      fixedBytes: 2 * blockPixelCount * bytesPerPixel,
      scalableBytes: 2 * blockPixelCount * 4,
      maxReductionLevel: 3,
    },
  };
}
