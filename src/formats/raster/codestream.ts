import times from 'lodash/times';

import type { ImageSize } from '@/domain/media/types';
import { createDataView } from '@/formats/shared/bytes';
import type { ByteSource } from '@/platform/files';

import { type ByteRange, checkRange, concatenateBytes, readRange, readView } from './byteViews';
import { listMarkerSegments } from './jpegHeader';
import { createUnsupportedEncodingError } from './unsupportedEncoding';

// The markers and field offsets of a JPEG 2000 codestream (ISO 15444-1, annex A).
const SOC_BYTES = Uint8Array.of(0xff, 0x4f);
const EOC_BYTES = Uint8Array.of(0xff, 0xd9);
const MARKERS = { siz: 0xff51, cod: 0xff52, tlm: 0xff55, plm: 0xff57, ppm: 0xff60, sot: 0xff90 };
const SIZ = {
  width: 6,
  height: 10,
  x: 14,
  y: 18,
  tileWidth: 22,
  tileHeight: 26,
  componentCount: 38,
  components: 40,
};
const SOT = { tileIndex: 4, length: 6, sizeBytes: 12 };
const COD_LEVEL_COUNT = 9;

export interface Codestream extends ImageSize {
  source: ByteSource;
  /** False when the image can only be decoded whole. `tileSize` is then the size of the image. */
  isSplittable: boolean;
  tileSize: ImageSize;
  componentCount: number;
  bitsPerSample: number;
  isSigned: boolean;
  /** The number of wavelet decompositions. */
  levelCount: number;
  /** The segments of the main header, SIZ first, without the indexes of the whole image. */
  headerSegments: Uint8Array[];
  firstTileOffset: number;
}

/**
 * A tile can be moved to the origin when its size is a power of two that survives every
 * decomposition: wavelet parity, precincts and code blocks then fall on the same samples.
 */
function isTranslationInvariant(tilePx: number, imagePx: number, levelCount: number): boolean {
  return tilePx >= imagePx || (Number.isInteger(Math.log2(tilePx)) && tilePx >= 2 ** levelCount);
}

/** The OpenJPEG binding returns one or three components, unsubsampled and at the origin. */
function checkComponents(siz: DataView): void {
  const componentCount = siz.getUint16(SIZ.componentCount);
  const isSubsampled = times(componentCount).some(
    (index) => siz.getUint16(SIZ.components + 3 * index + 1) !== 0x0101,
  );
  const hasOffset = siz.getUint32(SIZ.x) > 0 || siz.getUint32(SIZ.y) > 0;
  if (![1, 3].includes(componentCount) || isSubsampled || hasOffset) {
    throw createUnsupportedEncodingError(
      `Unsupported componentCount=${componentCount}, isSubsampled=${isSubsampled} or hasOffset=${hasOffset}`,
    );
  }
}

export async function readCodestream(source: ByteSource): Promise<Codestream> {
  const segments = await listMarkerSegments(source, SOC_BYTES.length, MARKERS.sot);
  const headerSegments = await Promise.all(
    segments
      .filter(({ marker }) => marker !== MARKERS.tlm && marker !== MARKERS.plm)
      .map((segment) => readRange(source, segment)),
  );
  const findSegment = (marker: number): DataView | undefined =>
    headerSegments.map(createDataView).find((view) => view.getUint16(0) === marker);
  const siz = findSegment(MARKERS.siz);
  const cod = findSegment(MARKERS.cod);
  const lastSegment = segments.at(-1);
  if (!siz || !cod || !lastSegment) {
    throw new RangeError('The codestream lacks its SIZ or COD segment');
  }
  checkComponents(siz);
  const widthPx = siz.getUint32(SIZ.width);
  const heightPx = siz.getUint32(SIZ.height);
  const tileSize = {
    widthPx: Math.min(siz.getUint32(SIZ.tileWidth), widthPx),
    heightPx: Math.min(siz.getUint32(SIZ.tileHeight), heightPx),
  };
  const levelCount = cod.getUint8(COD_LEVEL_COUNT);
  const isSplittable =
    !findSegment(MARKERS.ppm) &&
    isTranslationInvariant(tileSize.widthPx, widthPx, levelCount) &&
    isTranslationInvariant(tileSize.heightPx, heightPx, levelCount);
  return {
    source,
    widthPx,
    heightPx,
    isSplittable,
    tileSize: isSplittable ? tileSize : { widthPx, heightPx },
    componentCount: siz.getUint16(SIZ.componentCount),
    bitsPerSample: (siz.getUint8(SIZ.components) & 0x7f) + 1,
    isSigned: siz.getUint8(SIZ.components) >= 0x80,
    levelCount,
    headerSegments,
    firstTileOffset: lastSegment.byteOffset + lastSegment.byteCount,
  };
}

/** Returns the byte ranges of the tile-parts, by tile index. */
export async function indexTileParts({
  source,
  firstTileOffset,
}: Codestream): Promise<ByteRange[][]> {
  const partsByTile: ByteRange[][] = [];
  let byteOffset = firstTileOffset;
  while (byteOffset + SOT.sizeBytes <= source.sizeBytes) {
    const sot = await readView(source, byteOffset, SOT.sizeBytes);
    if (sot.getUint16(0) !== MARKERS.sot) {
      break;
    }
    // A length of 0 extends the last tile-part to the end of the codestream.
    const byteCount = sot.getUint32(SOT.length) || source.sizeBytes - EOC_BYTES.length - byteOffset;
    checkRange(source, { byteOffset, byteCount });
    (partsByTile[sot.getUint16(SOT.tileIndex)] ??= []).push({ byteOffset, byteCount });
    byteOffset += byteCount;
  }
  return partsByTile;
}

/** Returns a codestream whose whole image is one tile of `codestream`. */
export async function extractTile(
  { source, headerSegments }: Codestream,
  tileParts: ByteRange[],
  { widthPx, heightPx }: ImageSize,
): Promise<Uint8Array> {
  const header = concatenateBytes(headerSegments);
  createDataView(header).setUint32(SIZ.width, widthPx);
  createDataView(header).setUint32(SIZ.height, heightPx);
  const parts = await Promise.all(tileParts.map((range) => readRange(source, range)));
  for (const part of parts) {
    createDataView(part).setUint16(SOT.tileIndex, 0);
  }
  return concatenateBytes([SOC_BYTES, header, ...parts, EOC_BYTES]);
}
