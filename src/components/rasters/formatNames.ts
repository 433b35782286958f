import type { RasterFormat } from '@/formats/raster/imageHeader';

export const RASTER_FORMAT_NAMES: Record<RasterFormat, string> = {
  tiff: 'GeoTIFF',
  jpeg2000: 'JPEG 2000',
  jpeg: 'JPEG',
  mbtiles: 'MBTiles',
};
