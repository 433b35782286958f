import type { AppError } from '@/domain/errors/AppError';
import type { ImageSize } from '@/domain/media/types';
import type { TilePyramid } from '@/domain/rasters/tileGrid';
import type { AffineTransform } from '@/domain/rasters/types';
import type { TileFormat } from '@/formats/raster/tileImageHeader';
import type { ImageFormat } from '@/formats/raster/types';

/** The temporary copy of a file that the user picked. */
export interface StagedFile {
  fileName: string;
  path: string;
  sizeBytes: number;
}

export interface StagedImage extends StagedFile, ImageSize {
  format: ImageFormat;
  pixelToCrs: AffineTransform;
  /** `null` until the user chooses one, when the file states none that the app can use. */
  crsCode: string | null;
  /** Why the stated CRS cannot be used. */
  crsError: AppError | null;
  /** Above 0 when the image does not fit in memory at full resolution. */
  reductionLevel: number;
}

export interface Tileset extends StagedFile {
  format: 'mbtiles';
  tileFormat: TileFormat;
  tileSizePx: number;
  pyramid: TilePyramid;
}

export type StagedRaster = StagedImage | Tileset;

export type PlacedImage = StagedImage & { crsCode: string };

export type PlacedRaster = PlacedImage | Tileset;

export interface RasterImportRequest {
  projectId: string;
  raster: PlacedRaster;
}
