import memoize from 'lodash/memoize';
import proj4 from 'proj4';

import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';

import { getCrs } from './crs';
import { shiftNtfToWgs84, shiftWgs84ToNtf } from './ntfShift';
import { formatProjString } from './projString';
import type { CrsDefinition } from './types';

/** Keeps Z. X and Y are not finite when the coordinate is outside the domain of the projection. */
type CoordinateTransform = (coordinate: Coordinate) => Coordinate;

export interface CrsTransform {
  fromWgs84: CoordinateTransform;
  toWgs84: CoordinateTransform;
}

type Proj4Projection = InstanceType<typeof proj4.Proj>;

function createCoordinateTransform(
  source: Proj4Projection,
  target: Proj4Projection,
): CoordinateTransform {
  return (coordinate) => {
    const x = coordinate[0];
    const y = coordinate[1];
    // proj4 throws on a non-finite input, and returns nothing outside the projection's domain.
    const point = Number.isFinite(x + y) ? proj4.transform(source, target, { x, y }) : undefined;
    return createCoordinate(point ? point.x : NaN, point ? point.y : NaN, coordinate[2]);
  };
}

export function createCrsTransform(definition: CrsDefinition): CrsTransform {
  const shiftType = definition.datum.shift.type;
  if (!definition.projection && shiftType === 'none') {
    return { fromWgs84: (coordinate) => coordinate, toWgs84: (coordinate) => coordinate };
  }
  const projection = new proj4.Proj(formatProjString(definition));
  const project = createCoordinateTransform(proj4.WGS84, projection);
  const unproject = createCoordinateTransform(projection, proj4.WGS84);
  if (shiftType === 'ntfGrid') {
    return {
      fromWgs84: (coordinate) => project(shiftWgs84ToNtf(coordinate)),
      toWgs84: (coordinate) => shiftNtfToWgs84(unproject(coordinate)),
    };
  }
  return { fromWgs84: project, toWgs84: unproject };
}

export const getCrsTransform = memoize((crsCode: string): CrsTransform =>
  createCrsTransform(getCrs(crsCode)),
);
