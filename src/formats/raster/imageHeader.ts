import { toHex } from '@exodus/bytes/hex.js';

import type { ByteSource } from '@/platform/files';

import { readJp2Header } from './jp2Header';
import { readJpegHeader } from './jpegHeader';
import { readTiffHeader } from './tiffHeader';
import type { ImageFormat, ImageHeader } from './types';

export type RasterFormat = ImageFormat | 'mbtiles';

const SIGNATURES: [RasterFormat, RegExp][] = [
  ['tiff', /^(49492[ab]00|4d4d002[ab])/],
  ['jpeg', /^ffd8ff/],
  ['jpeg2000', /^0000000c6a502020/],
  ['mbtiles', /^53514c69746520/],
];

const HEADER_READERS = { tiff: readTiffHeader, jpeg: readJpegHeader, jpeg2000: readJp2Header };

export async function detectRasterFormat(source: ByteSource): Promise<RasterFormat | null> {
  const signature = toHex(await source.readBytes(0, 8));
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0] ?? null;
}

/** Throws a `RangeError` for a damaged file. */
export async function readImageHeader(
  source: ByteSource,
  format: ImageFormat,
): Promise<ImageHeader> {
  const header = await HEADER_READERS[format](source);
  if (header.widthPx === 0 || header.heightPx === 0 || header.decodingCost.scalableBytes === 0) {
    throw new RangeError(
      `Empty image or block: widthPx=${header.widthPx}, heightPx=${header.heightPx}`,
    );
  }
  return header;
}
