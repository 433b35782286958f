import type { ImageSize } from '@/domain/media/types';
import type { AffineTransform, DecodingCost } from '@/domain/rasters/types';

export type ImageFormat = 'tiff' | 'jpeg' | 'jpeg2000';

export interface Georeferencing {
  pixelToCrs: AffineTransform | null;
  /** An EPSG identifier, a PROJ string or WKT. */
  crsDefinition: string | null;
}

export const NO_GEOREFERENCING: Georeferencing = { pixelToCrs: null, crsDefinition: null };

/** What is known about an image without decoding a pixel. */
export interface ImageHeader extends ImageSize, Georeferencing {
  format: ImageFormat;
  decodingCost: DecodingCost;
}
