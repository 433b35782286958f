import { toHex } from '@exodus/bytes/hex.js';

import { createDataView } from '@/formats/shared/bytes';

import { createMemorySource } from './byteViews';
import { readJpegHeader } from './jpegHeader';

export type TileFormat = 'png' | 'jpg' | 'webp';

const SIGNATURES = { png: '89504e47', jpg: 'ffd8', webp: '52494646' };
const PNG_WIDTH_OFFSET = 16;

/** Each of the three kinds of first chunk stores the width in its own way (RFC 9649). */
function readWebpWidth(view: DataView): number {
  const chunkKind = String.fromCharCode(view.getUint8(15));
  if (chunkKind === 'X') {
    return view.getUint16(24, true) + 1;
  }
  return chunkKind === 'L'
    ? (view.getUint16(21, true) & 0x3fff) + 1
    : view.getUint16(26, true) & 0x3fff;
}

/** Returns `null` for anything that the map cannot draw as an image, such as a vector tile. */
export async function readTileImageHeader(
  bytes: Uint8Array,
): Promise<{ format: TileFormat; widthPx: number } | null> {
  const signature = toHex(bytes.subarray(0, 4));
  if (signature === SIGNATURES.png) {
    return { format: 'png', widthPx: createDataView(bytes).getUint32(PNG_WIDTH_OFFSET) };
  }
  if (signature.startsWith(SIGNATURES.jpg)) {
    return { format: 'jpg', widthPx: (await readJpegHeader(createMemorySource(bytes))).widthPx };
  }
  return signature === SIGNATURES.webp
    ? { format: 'webp', widthPx: readWebpWidth(createDataView(bytes)) }
    : null;
}
