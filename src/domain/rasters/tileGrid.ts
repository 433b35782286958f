import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { AppError } from '@/domain/errors/AppError';
import {
  clampMercatorLatitude,
  computeTileWidthM,
  fromMercatorDeg,
  toMercatorDeg,
} from '@/domain/geodesy/webMercator';
import { computePointBounds } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

import { computeCenter, computeFootprint, computePixelSizeM } from './footprint';
import type { RasterPlacement, RasterSummary, TileAddress } from './types';

export const TILE_SIZE_PX = 512;

/** MapLibre requests no tile beyond this zoom. Its pixels measure 1.3 cm in France. */
const MAX_ZOOM = 22;

/** The lowest zoom shows the whole image at about this size. */
const MIN_IMAGE_SIZE_PX = 16;

export type TilePyramid = Pick<RasterSummary, 'bounds' | 'minZoom' | 'maxZoom'>;

/** Returns the top-left corner of a tile. `column` and `row` may be fractional. */
export function transformTileToWgs84({ zoom, column, row }: TileAddress): Coordinate {
  const tileCount = 2 ** zoom;
  return [(column / tileCount) * 360 - 180, fromMercatorDeg(180 - (row / tileCount) * 360)];
}

export function findTile([longitudeDeg, latitudeDeg]: Coordinate, zoom: number): TileAddress {
  const tileCount = 2 ** zoom;
  const toIndex = (fraction: number): number =>
    clamp(Math.floor(fraction * tileCount), 0, tileCount - 1);
  const rowFraction = (180 - toMercatorDeg(latitudeDeg)) / 360;
  return { zoom, column: toIndex((longitudeDeg + 180) / 360), row: toIndex(rowFraction) };
}

function findCornerTiles(bounds: Bounds, zoom: number): [TileAddress, TileAddress] {
  const [west, south, east, north] = bounds;
  return [findTile([west, north], zoom), findTile([east, south], zoom)];
}

/** Alternates the direction of the rows, so that consecutive tiles always share image blocks. */
export function listTiles(bounds: Bounds, zoom: number): TileAddress[] {
  const [first, last] = findCornerTiles(bounds, zoom);
  return range(first.row, last.row + 1).flatMap((row) => {
    const tiles = range(first.column, last.column + 1).map((column) => ({ zoom, column, row }));
    return row % 2 === 0 ? tiles : tiles.reverse();
  });
}

/** Counts the tiles of the next zoom that lie under `parent` and intersect `bounds`. */
export function countChildTiles(bounds: Bounds, parent: TileAddress): number {
  const [first, last] = findCornerTiles(bounds, parent.zoom + 1);
  const countAlongAxis = (axis: 'column' | 'row'): number =>
    Math.min(last[axis], parent[axis] * 2 + 1) - Math.max(first[axis], parent[axis] * 2) + 1;
  return countAlongAxis('column') * countAlongAxis('row');
}

export function clampToWebMercator([west, south, east, north]: Bounds): Bounds {
  return [
    Math.max(west, -180),
    clampMercatorLatitude(south),
    Math.min(east, 180),
    clampMercatorLatitude(north),
  ];
}

/** The highest zoom is the one whose resolution is nearest to the image's, as in GDAL. */
export function planPyramid(placement: RasterPlacement, reductionLevel: number): TilePyramid {
  const footprint = computeFootprint(placement);
  if (!footprint) {
    throw new AppError(
      'rasters.errors.offEarth',
      `pixelToCrs=${placement.pixelToCrs} is outside the domain of crsCode=${placement.crsCode}`,
    );
  }
  const worldWidthPx =
    computeTileWidthM(0, computeCenter(placement)[1]) / computePixelSizeM(placement);
  const exactZoom = Math.log2(worldWidthPx / TILE_SIZE_PX);
  const maxZoom = clamp(Math.round(exactZoom) - reductionLevel, 0, MAX_ZOOM);
  const imageSizePx = Math.max(placement.widthPx, placement.heightPx);
  const minZoom = Math.floor(exactZoom - Math.log2(imageSizePx / MIN_IMAGE_SIZE_PX));
  return {
    bounds: clampToWebMercator(computePointBounds(footprint)),
    minZoom: clamp(minZoom, 0, maxZoom),
    maxZoom,
  };
}

export function countTiles(bounds: Bounds, zoom: number): number {
  const [first, last] = findCornerTiles(bounds, zoom);
  return (last.column - first.column + 1) * (last.row - first.row + 1);
}
