import type { Bounds } from '@/domain/geometry/types';
import { listTiles } from '@/domain/rasters/tileGrid';
import type { TileAddress } from '@/domain/rasters/types';
import { importRaster } from '@/services/rasters/importRaster';
import { inspectTileset } from '@/services/rasters/inspectTileset';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTemporaryPath } from '@/storage/paths';
import { createMbtiles, insertTile, withMbtiles } from '@/storage/rasters/mbtiles';

import { drawSiteTile } from './drawSiteTile';
import { convertSitePointToWgs84 } from './sampleSite';

const ZOOM_LEVELS = [
  { zoom: 16, sizePx: 512, radiusM: 200 },
  { zoom: 17, sizePx: 1024, radiusM: 150 },
  { zoom: 18, sizePx: 1024, radiusM: 130 },
];

function computeSiteBounds(radiusM: number): Bounds {
  return [
    ...convertSitePointToWgs84([-radiusM, -radiusM]),
    ...convertSitePointToWgs84([radiusM, radiusM]),
  ];
}

async function encodeTile(address: TileAddress, sizePx: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context for a canvas with sizePx=${sizePx}`);
  }
  drawSiteTile(context, address);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Adds a local raster of the sample site, so that the preview has a background without a network. */
export async function insertSitePlan(context: ServiceContext, projectId: string): Promise<void> {
  const file = { fileName: 'Site plan.mbtiles', path: createTemporaryPath(), sizeBytes: 0 };
  const raster = await withMbtiles(context.platform.sql, file.path, async (connection) => {
    await createMbtiles(connection, async () => {
      for (const { zoom, sizePx, radiusM } of ZOOM_LEVELS) {
        for (const address of listTiles(computeSiteBounds(radiusM), zoom)) {
          const image = await encodeTile(address, sizePx);
          file.sizeBytes += image.length;
          await insertTile(connection, address, image);
        }
      }
    });
    return inspectTileset(connection, file);
  });
  await importRaster(context, { projectId, raster });
}
