import range from 'lodash/range';

import { listJpegSegments, readJpegHeader } from '@/formats/raster/jpegHeader';
import type { ByteSource } from '@/platform/files';

import { type BlockSource, computeReducedSize } from './blockSource';
import { createCanvas } from './canvas';

const EXIF_MARKER = 0xffe1;
const BLOB_PART_BYTES = 4e6;

/** A world file describes the stored pixels, so the browser must not apply an EXIF rotation. */
async function readWithoutExif(file: ByteSource): Promise<Blob> {
  const parts: Blob[] = [];
  for (const byteOffset of range(0, file.sizeBytes, BLOB_PART_BYTES)) {
    parts.push(new Blob([new Uint8Array(await file.readBytes(byteOffset, BLOB_PART_BYTES))]));
  }
  const blob = new Blob(parts);
  const exif = (await listJpegSegments(file)).find(({ marker }) => marker === EXIF_MARKER);
  const keptParts = exif
    ? [blob.slice(0, exif.byteOffset), blob.slice(exif.byteOffset + exif.byteCount)]
    : [blob];
  return new Blob(keptParts, { type: 'image/jpeg' });
}

/** A JPEG cannot be read in parts, so the image is one block. */
export async function openJpegSource(
  file: ByteSource,
  reductionLevel: number,
): Promise<BlockSource> {
  const { widthPx, heightPx } = await readJpegHeader(file);
  return {
    widthPx,
    heightPx,
    blockSize: { widthPx, heightPx },
    isLineArt: false,
    async decodeBlock(block) {
      // An image element is decoded at the size at which it is drawn. A bitmap never is.
      const image = new Image();
      image.src = URL.createObjectURL(await readWithoutExif(file));
      await new Promise((resolve, reject) => {
        image.onload = resolve;
        image.onerror = () => reject(new Error('The browser cannot decode the JPEG'));
      });
      const size = computeReducedSize(block, reductionLevel);
      const context = createCanvas(size.widthPx, size.heightPx);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(image, 0, 0, widthPx / 2 ** reductionLevel, heightPx / 2 ** reductionLevel);
      URL.revokeObjectURL(image.src);
      return context;
    },
  };
}
