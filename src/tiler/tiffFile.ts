import { GeoTIFF, type GeoTIFFImage, registerTag } from 'geotiff';

import { type ByteRange, checkRange } from '@/formats/raster/byteViews';
import type { ByteSource } from '@/platform/files';

export interface TiffFile {
  image: GeoTIFFImage;
  /** JPEG has no alpha, so GDAL stores the transparency of such a file as a second, 1-bit image. */
  mask: GeoTIFFImage | null;
  /** The tiles or strips of `image`, row by row. */
  blockRanges: ByteRange[];
}

const ARRAY_TAG_IDS = {
  StripOffsets: 273,
  StripByteCounts: 279,
  ColorMap: 320,
  TileOffsets: 324,
  TileByteCounts: 325,
};
const MASK_SUBFILE_TYPE = 4;

/** The image list of a damaged file may be circular. */
const MAX_IMAGE_COUNT = 32;

// geotiff 3.0 reads a deferred array as little-endian in every file, so these are loaded eagerly.
for (const [name, tagId] of Object.entries(ARRAY_TAG_IDS)) {
  registerTag(tagId, name, undefined, true, true);
}

function openTiff(file: ByteSource): Promise<GeoTIFF> {
  async function readBuffer({
    offset,
    length,
  }: {
    offset: number;
    length: number;
  }): Promise<ArrayBufferLike> {
    return (await file.readBytes(offset, length)).buffer;
  }
  return GeoTIFF.fromSource({
    fileSize: file.sizeBytes,
    fetch: (slices) => Promise.all(slices.map(readBuffer)),
    fetchSlice: async (slice) => ({ ...slice, data: await readBuffer(slice) }),
    close: () => Promise.resolve(),
  });
}

async function findMask(tiff: GeoTIFF, imageIndex = 0): Promise<GeoTIFFImage | null> {
  const image = await tiff.getImage(imageIndex);
  if (image.fileDirectory.getValue('NewSubfileType') === MASK_SUBFILE_TYPE) {
    return image;
  }
  const hasNextImage = image.fileDirectory.nextIFDByteOffset !== 0 && imageIndex < MAX_IMAGE_COUNT;
  return hasNextImage ? findMask(tiff, imageIndex + 1) : null;
}

async function listBlockRanges({ fileDirectory, isTiled }: GeoTIFFImage): Promise<ByteRange[]> {
  const byteOffsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const byteCounts = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  return Array.from(byteOffsets ?? [], (byteOffset, index) => ({
    byteOffset: Number(byteOffset),
    byteCount: Number(byteCounts?.[index]),
  }));
}

/** Throws for a truncated file, whose missing blocks would otherwise be drawn black. */
export async function openTiffFile(file: ByteSource): Promise<TiffFile> {
  const tiff = await openTiff(file);
  const image = await tiff.getImage();
  const blockRanges = await listBlockRanges(image);
  blockRanges.forEach((byteRange) => checkRange(file, byteRange));
  return { image, mask: await findMask(tiff), blockRanges };
}
