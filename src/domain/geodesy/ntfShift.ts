// Source : IGN, grille ntf_r93.gsb (Licence Ouverte). It is part of the JavaScript bundle, so that
// no NTF coordinate can be transformed before the grid has loaded.
import clamp from 'lodash/clamp';

import ntfGrid from '@/assets/grids/ntfToRgf93.json';
import type { Coordinate } from '@/domain/geometry/types';

import { interpolateGrid } from './nodeGrid';
import type { NodeGrid } from './types';

const { extent, degreesPerUnit } = ntfGrid;
const EAST_DEG = extent.westDeg + (extent.columnCount - 1) * extent.longitudeStepDeg;
const NORTH_DEG = extent.southDeg + (extent.rowCount - 1) * extent.latitudeStepDeg;

function createShiftGrid(shifts: number[]): NodeGrid {
  return { ...extent, getNodeValue: (nodeIndex) => (shifts[nodeIndex] ?? NaN) * degreesPerUnit };
}

const longitudeShiftGrid = createShiftGrid(ntfGrid.longitudeShifts);
const latitudeShiftGrid = createShiftGrid(ntfGrid.latitudeShifts);

/** Beyond the grid, which extends well outside France, the shift of its nearest edge applies. */
function applyShift(coordinate: Coordinate, ntfPosition: Coordinate, sign: 1 | -1): Coordinate {
  const longitudeDeg = clamp(ntfPosition[0], extent.westDeg, EAST_DEG);
  const latitudeDeg = clamp(ntfPosition[1], extent.southDeg, NORTH_DEG);
  const shifted = coordinate.slice() as Coordinate;
  shifted[0] += sign * interpolateGrid(longitudeShiftGrid, longitudeDeg, latitudeDeg);
  shifted[1] += sign * interpolateGrid(latitudeShiftGrid, longitudeDeg, latitudeDeg);
  return shifted;
}

/** Both coordinates are in degrees from Greenwich. */
export function shiftNtfToWgs84(ntfCoordinate: Coordinate): Coordinate {
  return applyShift(ntfCoordinate, ntfCoordinate, 1);
}

/** The grid is indexed by NTF position, so a first estimate locates the shift to subtract. */
export function shiftWgs84ToNtf(wgs84Coordinate: Coordinate): Coordinate {
  const ntfEstimate = applyShift(wgs84Coordinate, wgs84Coordinate, -1);
  return applyShift(wgs84Coordinate, ntfEstimate, -1);
}
