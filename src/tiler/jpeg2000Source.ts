import type { Bounds } from '@/domain/geometry/types';
import { readRange, readView } from '@/formats/raster/byteViews';
import {
  type Codestream,
  extractTile,
  indexTileParts,
  readCodestream,
} from '@/formats/raster/codestream';
import { type Jp2Box, listJp2Boxes, openRequiredBox } from '@/formats/raster/jp2Boxes';
import type { ByteSource } from '@/platform/files';

import { type BlockSource, computeReducedSize, listBlocks } from './blockSource';
import { createCanvasFromPixels } from './canvas';
import { createDecoderPool } from './decoderPool';
import { type ColorModel, convertToRgba, findValueRange, type SampleLayout } from './sampleColors';

type Samples = ArrayLike<number>;

const SYCC_COLOR_SPACE = 18;
const WORKER_COUNT = 2;

/** Larger tiles are decoded one at a time, to stay within the memory limit. */
const MAX_PARALLEL_TILE_PIXELS = 1024 * 1024;

/** Returns the first three 8-bit columns of the `pclr` box (ISO 15444-1, I.5.3.4). */
async function readPalette(file: ByteSource, boxes: Jp2Box[]): Promise<ArrayLike<number>> {
  const box = boxes.find(({ type }) => type === 'pclr');
  if (!box) {
    return [];
  }
  const bytes = await readRange(file, box);
  const columnCount = bytes[2] ?? 0;
  return bytes.subarray(3 + columnCount).filter((_, index) => index % columnCount < 3);
}

async function readLayout(
  file: ByteSource,
  boxes: Jp2Box[],
  { componentCount, bitsPerSample }: Codestream,
): Promise<SampleLayout> {
  const palette = await readPalette(file, boxes);
  const colorSpace = (await readView(openRequiredBox(file, boxes, 'colr'), 3, 4)).getUint32(0);
  const singleComponentModel: ColorModel = palette.length > 0 ? 'palette' : 'grey';
  const threeComponentModel: ColorModel = colorSpace === SYCC_COLOR_SPACE ? 'ycbcr' : 'rgb';
  return {
    colorModel: componentCount === 1 ? singleComponentModel : threeComponentModel,
    samplesPerPixel: componentCount,
    alphaIndex: null,
    bitsPerSample,
    noDataValue: null,
    palette,
  };
}

function createSampleArray(buffer: ArrayBuffer, { bitsPerSample, isSigned }: Codestream): Samples {
  if (bitsPerSample <= 8) {
    return new Uint8Array(buffer);
  }
  return isSigned ? new Int16Array(buffer) : new Uint16Array(buffer);
}

export async function openJpeg2000Source(
  file: ByteSource,
  reductionLevel: number,
): Promise<BlockSource> {
  const boxes = await listJp2Boxes(file);
  const codestream = await readCodestream(openRequiredBox(file, boxes, 'jp2c'));
  const { source, widthPx, heightPx, tileSize, isSplittable } = codestream;
  const partsByTile = isSplittable ? await indexTileParts(codestream) : [];
  const layout = await readLayout(file, boxes, codestream);
  const hasSmallTiles = tileSize.widthPx * tileSize.heightPx <= MAX_PARALLEL_TILE_PIXELS;
  const decode = createDecoderPool({
    workerCount: hasSmallTiles ? WORKER_COUNT : 1,
    reusesWorkers: hasSmallTiles,
  });

  function readTile(block: Bounds): Promise<Uint8Array> {
    const columnCount = Math.ceil(widthPx / tileSize.widthPx);
    const tileIndex = (block[1] / tileSize.heightPx) * columnCount + block[0] / tileSize.widthPx;
    const tileParts = partsByTile[tileIndex];
    if (!tileParts) {
      throw new RangeError(`The codestream has no data for tileIndex=${tileIndex}`);
    }
    return extractTile(codestream, tileParts, computeReducedSize(block, 0));
  }

  async function readSamples(block: Bounds): Promise<Samples> {
    const bytes = await (isSplittable ? readTile(block) : source.readBytes(0, source.sizeBytes));
    const samples = createSampleArray(await decode({ bytes, reductionLevel }), codestream);
    const size = computeReducedSize(block, reductionLevel);
    if (samples.length !== size.widthPx * size.heightPx * layout.samplesPerPixel) {
      throw new RangeError(`OpenJPEG returned sampleCount=${samples.length} for block=${block}`);
    }
    return samples;
  }

  const grid = { widthPx, heightPx, blockSize: tileSize };
  const valueRange = await findValueRange(
    layout,
    listBlocks(grid, [0, 0, widthPx, heightPx]),
    readSamples,
  );
  return {
    ...grid,
    isLineArt: layout.colorModel === 'palette',
    async decodeBlock(block) {
      const pixels = convertToRgba(await readSamples(block), layout, valueRange);
      return createCanvasFromPixels(
        new ImageData(pixels, computeReducedSize(block, reductionLevel).widthPx),
      );
    },
  };
}
