import memoize from 'lodash/memoize';
import proj4 from 'proj4';

import { createCoordinate } from '@/domain/geometry/coordinates';

import { getCrs } from './crs';
import { createLambertConic } from './lambertConic';
import { shiftNtfToWgs84, shiftWgs84ToNtf } from './ntfShift';
import { formatProjString } from './projString';
import type { CoordinateTransform, CrsDefinition, CrsTransform } from './types';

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

/** Applies a Helmert shift, but not the NTF grid. */
function createProjection(definition: CrsDefinition): CrsTransform {
  if (definition.projection?.method === 'lcc' && definition.datum.shift.type !== 'helmert') {
    return createLambertConic(definition, definition.projection);
  }
  const projection = new proj4.Proj(formatProjString(definition));
  return {
    fromWgs84: createCoordinateTransform(proj4.WGS84, projection),
    toWgs84: createCoordinateTransform(projection, proj4.WGS84),
  };
}

export function createCrsTransform(definition: CrsDefinition): CrsTransform {
  const shiftType = definition.datum.shift.type;
  if (!definition.projection && shiftType === 'none') {
    return { fromWgs84: (coordinate) => coordinate, toWgs84: (coordinate) => coordinate };
  }
  const projection = createProjection(definition);
  if (shiftType !== 'ntfGrid') return projection;
  return {
    fromWgs84: (coordinate) => projection.fromWgs84(shiftWgs84ToNtf(coordinate)),
    toWgs84: (coordinate) => shiftNtfToWgs84(projection.toWgs84(coordinate)),
  };
}

export const getCrsTransform = memoize((crsCode: string): CrsTransform =>
  createCrsTransform(getCrs(crsCode)),
);
