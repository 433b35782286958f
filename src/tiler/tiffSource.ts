import type { GeoTIFFImage } from 'geotiff';

import type { Bounds } from '@/domain/geometry/types';
import type { ImageSize } from '@/domain/media/types';
import { concatenateBytes, readRange } from '@/formats/raster/byteViews';
import type { ByteSource } from '@/platform/files';

import { type BlockSource, computeReducedSize, listBlocks } from './blockSource';
import { createCanvas, createCanvasFromPixels, readPixels } from './canvas';
import { convertToRgba, findValueRange, type SampleLayout } from './sampleColors';
import { openTiffFile, type TiffFile } from './tiffFile';
import { readTiffLayout } from './tiffLayout';

const JPEG_COMPRESSION = 7;

/** Strips are often one row high, so they are decoded in groups of about this many pixels. */
const STRIP_GROUP_PIXEL_COUNT = 500_000;

function computeBlockSize(image: GeoTIFFImage, groupsStrips: boolean): ImageSize {
  const widthPx = image.getTileWidth();
  const heightPx = image.getTileHeight();
  const stripCount = groupsStrips ? Math.ceil(STRIP_GROUP_PIXEL_COUNT / (widthPx * heightPx)) : 1;
  return { widthPx, heightPx: heightPx * stripCount };
}

function isBrowserDecodable(image: GeoTIFFImage, layout: SampleLayout): boolean {
  return (
    image.fileDirectory.getValue('Compression') === JPEG_COMPRESSION &&
    image.planarConfiguration === 1 &&
    ['grey', 'rgb', 'ycbcr'].includes(layout.colorModel) &&
    [1, 3].includes(layout.samplesPerPixel)
  );
}

/** Returns a tile or strip as a JPEG file, or `null` where a sparse file omits it. */
async function readJpegBlock(
  file: ByteSource,
  { image, blockRanges }: TiffFile,
  [left, top]: Bounds,
): Promise<Blob | null> {
  const columnCount = Math.ceil(image.getWidth() / image.getTileWidth());
  const byteRange =
    blockRanges[(top / image.getTileHeight()) * columnCount + left / image.getTileWidth()];
  if (!byteRange?.byteCount) {
    return null;
  }
  const bytes = await readRange(file, byteRange);
  // The shared tables, without their own start and end markers, follow the block's start marker.
  const tables = Uint8Array.from(image.fileDirectory.getValue('JPEGTables') ?? []).subarray(2, -2);
  return new Blob([concatenateBytes([bytes.subarray(0, 2), tables, bytes.subarray(2)])], {
    type: 'image/jpeg',
  });
}

export async function openTiffSource(
  file: ByteSource,
  reductionLevel: number,
): Promise<BlockSource> {
  const tiff = await openTiffFile(file);
  const { image, mask } = tiff;
  const layout = await readTiffLayout(image);
  const usesBrowserDecoder = isBrowserDecodable(image, layout);
  const grid = {
    widthPx: image.getWidth(),
    heightPx: image.getHeight(),
    blockSize: computeBlockSize(image, !image.isTiled && !usesBrowserDecoder),
  };

  function readSamples(block: Bounds, sourceImage = image): Promise<ArrayLike<number>> {
    const { widthPx, heightPx } = computeReducedSize(block, reductionLevel);
    return sourceImage.readRasters({
      window: block,
      interleave: true,
      width: widthPx,
      height: heightPx,
    });
  }

  const allBlocks = listBlocks(grid, [0, 0, grid.widthPx, grid.heightPx]);
  const valueRange = await findValueRange(layout, allBlocks, readSamples);

  async function decodeSampleBlock(block: Bounds): Promise<CanvasRenderingContext2D> {
    const pixels = convertToRgba(await readSamples(block), layout, valueRange);
    return createCanvasFromPixels(
      new ImageData(pixels, computeReducedSize(block, reductionLevel).widthPx),
    );
  }

  async function decodeJpegBlock(block: Bounds): Promise<CanvasRenderingContext2D> {
    const { widthPx, heightPx } = computeReducedSize(block, reductionLevel);
    const context = createCanvas(widthPx, heightPx);
    const jpeg = await readJpegBlock(file, tiff, block);
    if (!jpeg) {
      return context;
    }
    const bitmap = await createImageBitmap(jpeg);
    const scale = 2 ** reductionLevel;
    context.drawImage(bitmap, 0, 0, bitmap.width / scale, bitmap.height / scale);
    bitmap.close();
    if (layout.noDataValue !== null) {
      const rgbaLayout: SampleLayout = { ...layout, colorModel: 'rgb', samplesPerPixel: 4 };
      const pixels = convertToRgba(readPixels(context).data, rgbaLayout, valueRange);
      context.putImageData(new ImageData(pixels, widthPx), 0, 0);
    }
    return context;
  }

  return {
    ...grid,
    isLineArt: layout.colorModel === 'palette' || layout.bitsPerSample === 1,
    async decodeBlock(block) {
      const context = await (usesBrowserDecoder
        ? decodeJpegBlock(block)
        : decodeSampleBlock(block));
      if (mask) {
        applyMask(context, await readSamples(block, mask));
      }
      return context;
    },
  };
}

function applyMask(context: CanvasRenderingContext2D, maskSamples: ArrayLike<number>): void {
  const pixels = readPixels(context);
  for (let index = 0; index < maskSamples.length; index++) {
    if (maskSamples[index] === 0) {
      pixels.data[4 * index + 3] = 0;
    }
  }
  context.putImageData(pixels, 0, 0);
}
