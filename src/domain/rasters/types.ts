import type { Bounds } from '@/domain/geometry/types';
import type { ImageSize } from '@/domain/media/types';

/** Describes the MBTiles file of a raster layer. */
export interface RasterSummary {
  /** WGS84. */
  bounds: Bounds;
  sizeBytes: number;
  tileSizePx: number;
  minZoom: number;
  maxZoom: number;
}

/** `[a, b, c, d, e, f]`, as a canvas takes it: x′ = a·x + c·y + e and y′ = b·x + d·y + f. */
export type AffineTransform = [number, number, number, number, number, number];

/** Places an image on the Earth. Pixel (0, 0) is the outer corner of the top-left pixel. */
export interface RasterPlacement extends ImageSize {
  pixelToCrs: AffineTransform;
  crsCode: string;
}

/** A Web Mercator tile. Row 0 is the northernmost. */
export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

/** The peak memory of decoding the largest part of an image that cannot be split. */
export interface DecodingCost {
  fixedBytes: number;
  /** At full resolution. Each reduction level divides it by four. */
  scalableBytes: number;
  /** Each reduction level halves the width and the height. */
  maxReductionLevel: number;
}
