import { toWriteError } from '@/domain/errors/writeError';
import { checkFileSize } from '@/domain/rasters/limits';
import { detectRasterFormat } from '@/formats/raster/imageHeader';
import type { PickedFile } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { getFileSizeBytes } from '@/services/files/getFileSizeBytes';
import type { ServiceContext } from '@/services/ServiceContext';
import { type TaskControl, throwIfCancelled } from '@/services/tasks/taskControl';
import { createTemporaryPath } from '@/storage/paths';
import { withMbtiles } from '@/storage/rasters/mbtiles';

import { inspectImage } from './inspectImage';
import { inspectTileset } from './inspectTileset';
import { toDamagedFileError } from './rasterErrors';
import { type RasterFiles, selectRasterFiles } from './selectRasterFiles';
import type { StagedRaster } from './types';

async function inspectRaster(
  context: ServiceContext,
  path: string,
  rasterFiles: RasterFiles,
): Promise<StagedRaster> {
  const { files, sql } = context.platform;
  const fileName = rasterFiles.raster.name;
  const file = { fileName, path, sizeBytes: await getFileSizeBytes(files, path) };
  // Some document providers do not report a size before the copy.
  checkFileSize(fileName, file.sizeBytes);
  try {
    const format = await files.readFile(path, detectRasterFormat);
    if (!format) {
      throw new RangeError('Unknown file signature');
    }
    return format === 'mbtiles'
      ? await withMbtiles(sql, path, (connection) => inspectTileset(connection, file))
      : await inspectImage(context, file, format, rasterFiles);
  } catch (error) {
    throw toDamagedFileError(fileName, error);
  }
}

/** Copies the picked raster into temporary storage and reads its size and position. */
export async function stageRaster(
  context: ServiceContext,
  pickedFiles: PickedFile[],
  control: TaskControl = {},
): Promise<StagedRaster> {
  const rasterFiles = selectRasterFiles(pickedFiles);
  const { name, sizeBytes, uri } = rasterFiles.raster;
  checkFileSize(name, sizeBytes ?? 0);
  const path = createTemporaryPath();
  try {
    await context.platform.files.copyFromUri(uri, path);
    const raster = await inspectRaster(context, path, rasterFiles);
    throwIfCancelled(control);
    return raster;
  } catch (error) {
    await deleteUnusedFiles(context, [path]);
    throw toWriteError(error);
  }
}
