import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/domain/errors/AppError';
import { toWriteError } from '@/domain/errors/writeError';
import { pickLayerColor } from '@/domain/layers/layerColors';
import type { Layer } from '@/domain/layers/types';
import { checkTileCount } from '@/domain/rasters/limits';
import { planPyramid, TILE_SIZE_PX } from '@/domain/rasters/tileGrid';
import { getBaseName } from '@/formats/shared/fileNames';
import type { Platform } from '@/platform/Platform';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { getFileSizeBytes } from '@/services/files/getFileSizeBytes';
import type { ServiceContext } from '@/services/ServiceContext';
import { type TaskControl, throwIfCancelled } from '@/services/tasks/taskControl';
import { insertLayer } from '@/storage/layers/layerRepository';
import { createTemporaryPath, getLayerDirectory, getLayerFilePath } from '@/storage/paths';
import {
  createMbtiles,
  insertTile,
  readFirstTile,
  withMbtiles,
  writeMetadata,
} from '@/storage/rasters/mbtiles';

import { runTiler } from './runTiler';
import type { PlacedImage, RasterImportRequest, Tileset } from './types';

const TILESET_FILE_NAME = 'raster.mbtiles';

async function convertToTileset(
  { files, sql, tiler }: Platform,
  image: PlacedImage,
  outputPath: string,
  control: TaskControl,
): Promise<Tileset> {
  const { fileName, format, sizeBytes, reductionLevel } = image;
  const placement = pick(image, 'widthPx', 'heightPx', 'pixelToCrs', 'crsCode');
  const pyramid = planPyramid(placement, reductionLevel);
  checkTileCount(pyramid);
  const job = { format, sizeBytes, placement, reductionLevel, pyramid };
  await withMbtiles(sql, outputPath, async (connection) => {
    const writeTile = insertTile.bind(null, connection);
    await createMbtiles(connection, () =>
      files.readFile(image.path, (source) =>
        runTiler(tiler, { job, fileName, source, writeTile }, control),
      ),
    );
    if (!(await readFirstTile(connection))) {
      throw new AppError('rasters.errors.blank', `No visible pixel in fileName=${fileName}`, {
        fileName,
      });
    }
  });
  return {
    format: 'mbtiles',
    fileName,
    path: outputPath,
    sizeBytes: await getFileSizeBytes(files, outputPath),
    // The tiles mix JPEG, WebP and PNG. Both maps identify each tile by its content.
    tileFormat: 'png',
    tileSizePx: TILE_SIZE_PX,
    pyramid,
  };
}

async function publishTileset(
  context: ServiceContext,
  projectId: string,
  tileset: Tileset,
): Promise<Layer> {
  const { files, sql } = context.platform;
  const { path, pyramid, sizeBytes, tileSizePx } = tileset;
  const name = getBaseName(tileset.fileName);
  await withMbtiles(sql, path, (connection) =>
    writeMetadata(connection, { name, format: tileset.tileFormat, pyramid }),
  );
  const layerId = createUuid();
  try {
    // The move precedes the commit, so that the map never sees the layer without its file.
    return await context.database.write(async (transaction) => {
      await files.moveFile(path, getLayerFilePath(layerId, TILESET_FILE_NAME));
      return insertLayer(transaction, {
        id: layerId,
        projectId,
        name,
        kind: 'background',
        color: pickLayerColor([]),
        sourceType: 'raster',
        sourceUri: TILESET_FILE_NAME,
        rasterSummary: { ...pyramid, sizeBytes, tileSizePx },
      });
    });
  } catch (error) {
    await deleteUnusedFiles(context, [getLayerDirectory(layerId)]);
    throw error;
  }
}

/** Adds a staged raster as a background layer. The staged file is gone afterwards in every case. */
export async function importRaster(
  context: ServiceContext,
  { projectId, raster }: RasterImportRequest,
  control: TaskControl = {},
): Promise<Layer> {
  const outputPath = createTemporaryPath();
  try {
    throwIfCancelled(control);
    const tileset =
      raster.format === 'mbtiles'
        ? raster
        : await convertToTileset(context.platform, raster, outputPath, control);
    return await publishTileset(context, projectId, tileset);
  } catch (error) {
    throw toWriteError(error);
  } finally {
    await deleteUnusedFiles(context, [raster.path, outputPath]);
  }
}
