import { toHex } from '@exodus/bytes/hex.js';
import { ensureString } from 'ensure-string';

import type { ByteSource } from '@/platform/files';

import { readRange } from './byteViews';
import { readCodestream } from './codestream';
import { readTiffGeoreferencing } from './geoKeys';
import { readGmlGeoreferencing } from './gmlGrid';
import { type Jp2Box, listJp2Boxes, openBox, openRequiredBox } from './jp2Boxes';
import { readTiffTags } from './tiffDirectory';
import { type Georeferencing, type ImageHeader, NO_GEOREFERENCING } from './types';

/** Marks a GeoJP2 box, which holds a one-pixel GeoTIFF. */
const GEOJP2_UUID = 'b14bf8bd083d4b43a5ae8cd7d5a6ce03';
const UUID_SIZE_BYTES = 16;
const MAX_XML_BYTES = 1e6;

/** OpenJPEG holds 32-bit samples, and the output and its RGBA copy add to them. */
const DECODING_BYTES_PER_SAMPLE = 8;

/** OpenJPEG indexes the code blocks of every resolution, even those that it does not decode. */
const INDEX_BYTES_PER_SAMPLE = 0.5;

async function readBoxGeoreferencing(source: ByteSource, box: Jp2Box): Promise<Georeferencing> {
  if (box.type === 'xml ' && box.byteCount <= MAX_XML_BYTES) {
    return readGmlGeoreferencing(ensureString(await readRange(source, box)));
  }
  if (
    box.type === 'uuid' &&
    toHex(await source.readBytes(box.byteOffset, UUID_SIZE_BYTES)) === GEOJP2_UUID
  ) {
    const tiff = openBox(source, { ...box, byteOffset: box.byteOffset + UUID_SIZE_BYTES });
    return readTiffGeoreferencing(await readTiffTags(tiff));
  }
  return NO_GEOREFERENCING;
}

export async function readJp2Header(source: ByteSource): Promise<ImageHeader> {
  const boxes = await listJp2Boxes(source);
  const { widthPx, heightPx, tileSize, componentCount, levelCount } = await readCodestream(
    openRequiredBox(source, boxes, 'jp2c'),
  );
  const candidates = await Promise.all(boxes.map((box) => readBoxGeoreferencing(source, box)));
  const tilePixelCount = tileSize.widthPx * tileSize.heightPx;
  const encodedTileBytes = (source.sizeBytes * tilePixelCount) / (widthPx * heightPx);
  return {
    format: 'jpeg2000',
    widthPx,
    heightPx,
    pixelToCrs: candidates.find((candidate) => candidate.pixelToCrs)?.pixelToCrs ?? null,
    crsDefinition: candidates.find((candidate) => candidate.crsDefinition)?.crsDefinition ?? null,
    decodingCost: {
      fixedBytes: 3 * encodedTileBytes + tilePixelCount * componentCount * INDEX_BYTES_PER_SAMPLE,
      scalableBytes: tilePixelCount * componentCount * DECODING_BYTES_PER_SAMPLE,
      maxReductionLevel: levelCount,
    },
  };
}
