import { invertAffine } from '@/domain/rasters/affine';
import { listTiles, TILE_SIZE_PX } from '@/domain/rasters/tileGrid';

import { createBlockCache } from './blockCache';
import { computeReducedSize, listBlocks } from './blockSource';
import { createBridgedSource } from './bridgedSource';
import { createCanvas, releaseCanvas } from './canvas';
import { openJpeg2000Source } from './jpeg2000Source';
import { openJpegSource } from './jpegSource';
import type { HostFunctions, TilingJob } from './protocol';
import { createPyramidWriter, measureCoverage } from './pyramidWriter';
import { openTiffSource } from './tiffSource';
import { type Patch, listPatches } from './patches';

const SOURCE_OPENERS = { tiff: openTiffSource, jpeg: openJpegSource, jpeg2000: openJpeg2000Source };

/** The blocks of this many tiles are read and decoded while the current tile is drawn. */
const PREFETCHED_TILE_COUNT = 8;

export async function tileImage(host: HostFunctions, job: TilingJob): Promise<void> {
  const { pyramid, reductionLevel } = job;
  const scale = 2 ** reductionLevel;
  const file = createBridgedSource(host, job.sizeBytes);
  const source = await SOURCE_OPENERS[job.format](file, reductionLevel);
  const tiles = listTiles(pyramid.bounds, pyramid.maxZoom).map((address) => ({
    address,
    patches: listPatches(job, address),
  }));
  const blocksByTile = tiles.map(({ patches }) =>
    patches.flatMap(({ window }) => listBlocks(source, window)),
  );
  const cache = createBlockCache(source, reductionLevel, blocksByTile);
  const writer = createPyramidWriter(host, pyramid, source.isLineArt);

  // Blocks are joined before they are resampled, or their edges would show as seams.
  async function drawPatch(
    context: CanvasRenderingContext2D,
    { area, tileToImage, window }: Patch,
  ): Promise<void> {
    const [left, top] = window;
    const { widthPx, heightPx } = computeReducedSize(window, reductionLevel);
    const mosaic = createCanvas(widthPx, heightPx);
    for (const block of listBlocks(source, window)) {
      const { canvas } = await cache.loadBlock(block);
      mosaic.drawImage(
        canvas,
        Math.floor((block[0] - left) / scale),
        Math.floor((block[1] - top) / scale),
      );
    }
    context.save();
    context.beginPath();
    context.rect(area[0], area[1], area[2] - area[0], area[3] - area[1]);
    context.clip();
    context.setTransform(...invertAffine(tileToImage));
    context.drawImage(mosaic.canvas, left, top, widthPx * scale, heightPx * scale);
    context.restore();
    releaseCanvas(mosaic);
  }

  for (const [tileIndex, { address, patches }] of tiles.entries()) {
    cache.advanceTo(
      tileIndex,
      blocksByTile.slice(tileIndex, tileIndex + PREFETCHED_TILE_COUNT).flat(),
    );
    const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
    for (const patch of patches) {
      await drawPatch(context, patch);
    }
    await writer.addTile({ address, context, coverage: measureCoverage(context) });
    host.setProgress((tileIndex + 1) / tiles.length);
  }
  await writer.flushWrites();
}
