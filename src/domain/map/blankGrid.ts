import range from 'lodash/range';

import { fromMercatorDeg, toMercatorDeg } from '@/domain/geodesy/webMercator';
import type { Coordinate, Geometry } from '@/domain/geometry/types';

import type { MapCamera } from './types';

const CELLS_PER_TILE = 16;
const TILE_MARGIN = 2;

export interface GridOrigin {
  tileSizeDeg: number;
  column: number;
  row: number;
}

/** Returns the tile corner nearest to the centre of the map. */
export function computeGridOrigin({ center, zoom }: MapCamera): GridOrigin {
  const tileSizeDeg = 360 / 2 ** Math.floor(zoom);
  return {
    tileSizeDeg,
    column: Math.round(center[0] / tileSizeDeg),
    row: Math.round(toMercatorDeg(center[1]) / tileSizeDeg),
  };
}

/** Returns the square grid that shows where no background covers the map. */
export function createBlankGrid({ tileSizeDeg, column, row }: GridOrigin): Geometry {
  const locateNode = (columnOffset: number, rowOffset: number): Coordinate => [
    (column + columnOffset) * tileSizeDeg,
    fromMercatorDeg((row + rowOffset) * tileSizeDeg),
  ];
  const coordinates = range(-TILE_MARGIN, TILE_MARGIN, 1 / CELLS_PER_TILE).flatMap((offset) => [
    [locateNode(offset, -TILE_MARGIN), locateNode(offset, TILE_MARGIN)],
    [locateNode(-TILE_MARGIN, offset), locateNode(TILE_MARGIN, offset)],
  ]);
  return { type: 'MultiLineString', coordinates };
}
