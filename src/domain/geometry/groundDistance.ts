import clamp from 'lodash/clamp';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';

import { toRadians } from './angles';
import { getGeometryType, listPaths, mapVertices } from './coordinates';
import type { Coordinate, Geometry } from './types';

/** On a sphere of the Earth's mean radius. */
export const METRES_PER_DEGREE = 111_195;

const SCALE_STEP_DEG = 1e-5;

export interface GroundScale {
  metresPerLongitudeDeg: number;
  metresPerLatitudeDeg: number;
}

/** Returns the length of a degree on the WGS84 ellipsoid at `position`. */
export function computeGroundScale(position: Coordinate): GroundScale {
  const [longitudeDeg, latitudeDeg] = position;
  const computeScale = (neighbor: Coordinate): number =>
    solveGeodesicInverse(position, neighbor).distanceM / SCALE_STEP_DEG;
  return {
    metresPerLongitudeDeg: computeScale([longitudeDeg + SCALE_STEP_DEG, latitudeDeg]),
    metresPerLatitudeDeg: computeScale([longitudeDeg, latitudeDeg + SCALE_STEP_DEG]),
  };
}

/** For two nearby WGS84 coordinates. It is computed on a sphere, within about 0.5 %. */
export function estimateDistanceM(first: Coordinate, second: Coordinate): number {
  const eastDeg = (second[0] - first[0]) * Math.cos(toRadians(first[1]));
  return Math.hypot(eastDeg, second[1] - first[1]) * METRES_PER_DEGREE;
}

/** Returns the distance from the origin to the segment. */
export function computeOriginDistance(start: Coordinate, end: Coordinate): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const fraction =
    squaredLength === 0 ? 0 : clamp(-(start[0] * deltaX + start[1] * deltaY) / squaredLength, 0, 1);
  return Math.hypot(start[0] + fraction * deltaX, start[1] + fraction * deltaY);
}

/**
 * Returns the distance to the nearest point, line or boundary of `geometry`. It is computed on a
 * sphere, within about 0.5 % nearby: enough to order a list, and not a survey measurement.
 */
export function estimateDistanceToGeometryM(origin: Coordinate, geometry: Geometry): number {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(toRadians(origin[1]));
  const localGeometry = mapVertices(geometry, (vertex) => [
    (vertex[0] - origin[0]) * metresPerDegreeEast,
    (vertex[1] - origin[1]) * METRES_PER_DEGREE,
  ]);
  const hasSegments = getGeometryType(geometry) !== 'point';
  let distanceM = Infinity;
  for (const path of listPaths(localGeometry)) {
    let previous: Coordinate | undefined;
    for (const vertex of path) {
      distanceM = Math.min(distanceM, computeOriginDistance(previous ?? vertex, vertex));
      previous = hasSegments ? vertex : undefined;
    }
  }
  return distanceM;
}
