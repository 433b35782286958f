import { AppError } from '@/domain/errors/AppError';
import type { TilePyramid } from '@/domain/rasters/tileGrid';
import { readTileImageHeader } from '@/formats/raster/tileImageHeader';
import type { SqlConnection } from '@/platform/sql';
import { isIntact, measurePyramid, readFirstTile } from '@/storage/rasters/mbtiles';

import type { StagedFile, Tileset } from './types';

const MAX_ZOOM = 30;

function isOnTileGrid({ bounds, minZoom, maxZoom }: TilePyramid): boolean {
  return (
    minZoom >= 0 && maxZoom <= MAX_ZOOM && bounds.every((valueDeg) => Math.abs(valueDeg) <= 180)
  );
}

/** Checks the whole file, because the phone's map does not catch SQLite errors. */
export async function inspectTileset(
  connection: SqlConnection,
  file: StagedFile,
): Promise<Tileset> {
  if (!(await isIntact(connection))) {
    throw new Error('PRAGMA quick_check failed');
  }
  const firstTile = await readFirstTile(connection);
  const tileHeader = firstTile && (await readTileImageHeader(firstTile));
  if (!tileHeader) {
    throw new AppError('rasters.errors.noImageTiles', `No image tile in path=${file.path}`, {
      fileName: file.fileName,
    });
  }
  const pyramid = await measurePyramid(connection);
  if (!isOnTileGrid(pyramid)) {
    throw new RangeError(`Tiles lie outside the grid: pyramid=${JSON.stringify(pyramid)}`);
  }
  return {
    ...file,
    format: 'mbtiles',
    tileFormat: tileHeader.format,
    tileSizePx: tileHeader.widthPx,
    pyramid,
  };
}
