import { AppError } from '@/domain/errors/AppError';
import { getBaseName, getExtension } from '@/formats/shared/fileNames';
import type { PickedFile } from '@/platform/files';

const RASTER_EXTENSIONS = ['tif', 'tiff', 'jpg', 'jpeg', 'jp2', 'mbtiles'];
const WORLD_FILE_EXTENSIONS = [
  'tfw',
  'tifw',
  'tiffw',
  'jgw',
  'jpw',
  'jpgw',
  'jpegw',
  'j2w',
  'jp2w',
  'wld',
];
const MAX_SIDECAR_BYTES = 100_000;

export interface RasterFiles {
  raster: PickedFile;
  worldFile: PickedFile | undefined;
  prjFile: PickedFile | undefined;
}

/** A sidecar must have the image's base name: the world file of another sheet would misplace it. */
export function selectRasterFiles(pickedFiles: PickedFile[]): RasterFiles {
  const rasters = pickedFiles.filter(({ name }) => RASTER_EXTENSIONS.includes(getExtension(name)));
  const [raster] = rasters;
  if (!raster || rasters.length > 1) {
    const code = raster ? 'rasters.errors.severalRasters' : 'rasters.errors.noRaster';
    throw new AppError(code, `Expected one raster, got rasterCount=${rasters.length}`);
  }
  const baseNames = [raster.name, getBaseName(raster.name)].map((name) => name.toLowerCase());
  const findSidecar = (extensions: string[]): PickedFile | undefined =>
    pickedFiles.find(
      ({ name, sizeBytes }) =>
        extensions.includes(getExtension(name)) &&
        baseNames.includes(getBaseName(name).toLowerCase()) &&
        (sizeBytes ?? 0) <= MAX_SIDECAR_BYTES,
    );
  return { raster, worldFile: findSidecar(WORLD_FILE_EXTENSIONS), prjFile: findSidecar(['prj']) };
}
