import type { ByteSource } from '@/platform/files';

import { type ByteRange, readView } from './byteViews';
import { type ImageHeader, NO_GEOREFERENCING } from './types';
import { createUnsupportedEncodingError } from './unsupportedEncoding';

export interface MarkerSegment extends ByteRange {
  marker: number;
}

const MAX_TRAILER_BYTES = 65_536;
const START_OF_SCAN = 0xffda;
const PROGRESSIVE_FRAME = 0xffc2;
const SUPPORTED_FRAMES = [0xffc0, 0xffc1, PROGRESSIVE_FRAME];
const FRAME_OFFSETS = { height: 5, width: 7, componentCount: 9 };

/** Lists the segments that precede `endMarker`. JPEG and JPEG 2000 share this syntax. */
export async function listMarkerSegments(
  source: ByteSource,
  startOffset: number,
  endMarker: number,
): Promise<MarkerSegment[]> {
  const segments: MarkerSegment[] = [];
  let byteOffset = startOffset;
  for (;;) {
    const view = await readView(source, byteOffset, 4);
    const marker = view.getUint16(0);
    if (marker === endMarker) {
      return segments;
    }
    if (marker < 0xff00) {
      throw new RangeError(`Invalid marker=${marker} at byteOffset=${byteOffset}`);
    }
    const byteCount = 2 + view.getUint16(2);
    segments.push({ marker, byteOffset, byteCount });
    byteOffset += byteCount;
  }
}

export function listJpegSegments(source: ByteSource): Promise<MarkerSegment[]> {
  return listMarkerSegments(source, 2, START_OF_SCAN);
}

/** A browser draws what it can of a truncated JPEG, and reports no error. */
async function checkEndMarker(source: ByteSource): Promise<void> {
  const bytes = await source.readBytes(
    Math.max(0, source.sizeBytes - MAX_TRAILER_BYTES),
    MAX_TRAILER_BYTES,
  );
  if (!bytes.some((byte, index) => byte === 0xff && bytes[index + 1] === 0xd9)) {
    throw new RangeError(`No end-of-image marker in the last ${MAX_TRAILER_BYTES} bytes`);
  }
}

export async function readJpegHeader(source: ByteSource): Promise<ImageHeader> {
  await checkEndMarker(source);
  const segments = await listJpegSegments(source);
  const frame = segments.find(({ marker }) => SUPPORTED_FRAMES.includes(marker));
  if (!frame) {
    throw createUnsupportedEncodingError('The JPEG has no Huffman-coded DCT frame');
  }
  const view = await readView(source, frame.byteOffset, frame.byteCount);
  const heightPx = view.getUint16(FRAME_OFFSETS.height);
  const widthPx = view.getUint16(FRAME_OFFSETS.width);
  const sampleCount = widthPx * heightPx * view.getUint8(FRAME_OFFSETS.componentCount);
  // A progressive decoder holds every 16-bit coefficient, whatever the output size.
  const coefficientBytes = frame.marker === PROGRESSIVE_FRAME ? 2 * sampleCount : 0;
  return {
    format: 'jpeg',
    widthPx,
    heightPx,
    ...NO_GEOREFERENCING,
    decodingCost: {
      fixedBytes: 2 * source.sizeBytes + coefficientBytes,
      // Chromium holds about three RGBA copies while it draws the image onto a canvas.
      scalableBytes: 3 * widthPx * heightPx * 4,
      maxReductionLevel: 3,
    },
  };
}
