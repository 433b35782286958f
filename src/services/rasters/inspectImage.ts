import { ensureString } from 'ensure-string';

import { AppError } from '@/domain/errors/AppError';
import { isInvertible } from '@/domain/rasters/affine';
import { identifyRasterCrs } from '@/domain/rasters/identifyRasterCrs';
import { checkPixelCount, findReductionLevel } from '@/domain/rasters/limits';
import type { AffineTransform } from '@/domain/rasters/types';
import { readImageHeader } from '@/formats/raster/imageHeader';
import type { ImageFormat, ImageHeader } from '@/formats/raster/types';
import { parseWorldFile } from '@/formats/raster/worldFile';
import { getBaseName } from '@/formats/shared/fileNames';
import type { PickedFile } from '@/platform/files';
import { readPickedFile } from '@/services/files/pickedFiles';
import type { ServiceContext } from '@/services/ServiceContext';

import type { RasterFiles } from './selectRasterFiles';
import type { StagedFile, StagedImage } from './types';

const WORLD_FILE_EXTENSIONS = { tiff: 'tfw', jpeg: 'jgw', jpeg2000: 'j2w' };

function readSidecar(context: ServiceContext, file: PickedFile): Promise<string> {
  return readPickedFile(context, file, async (source) =>
    ensureString(await source.readBytes(0, source.sizeBytes)),
  );
}

/** The image's own georeferencing takes precedence over a world file, as in GDAL. */
async function findTransform(
  context: ServiceContext,
  header: ImageHeader,
  { raster, worldFile }: RasterFiles,
): Promise<AffineTransform> {
  if (header.pixelToCrs && isInvertible(header.pixelToCrs)) {
    return header.pixelToCrs;
  }
  if (worldFile) {
    return parseWorldFile(worldFile.name, await readSidecar(context, worldFile));
  }
  throw new AppError('rasters.errors.notGeoreferenced', `No transform for name=${raster.name}`, {
    fileName: raster.name,
    worldFileName: `${getBaseName(raster.name)}.${WORLD_FILE_EXTENSIONS[header.format]}`,
  });
}

/** Returns the first definition that the app can use, or else the last refusal. */
function findCrs(
  definitions: (string | null | undefined)[],
): Pick<StagedImage, 'crsCode' | 'crsError'> {
  let crsError: AppError | null = null;
  for (const definition of definitions) {
    try {
      if (definition) {
        return { crsCode: identifyRasterCrs(definition).code, crsError: null };
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      crsError = error;
    }
  }
  return { crsCode: null, crsError };
}

export async function inspectImage(
  context: ServiceContext,
  file: StagedFile,
  format: ImageFormat,
  rasterFiles: RasterFiles,
): Promise<StagedImage> {
  const { files } = context.platform;
  const header = await files.readFile(file.path, (source) => readImageHeader(source, format));
  checkPixelCount(file.fileName, header);
  const prjText = rasterFiles.prjFile && (await readSidecar(context, rasterFiles.prjFile));
  return {
    ...file,
    format,
    widthPx: header.widthPx,
    heightPx: header.heightPx,
    pixelToCrs: await findTransform(context, header, rasterFiles),
    ...findCrs([header.crsDefinition, prjText]),
    reductionLevel: findReductionLevel(file.fileName, header.decodingCost),
  };
}
