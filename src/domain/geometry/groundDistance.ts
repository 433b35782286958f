import clamp from 'lodash/clamp';

import { toRadians } from './angles';
import { getGeometryType, listPaths, mapVertices } from './coordinates';
import type { Coordinate, Geometry } from './types';

export const METRES_PER_DEGREE = 111_195;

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
export function estimateGroundDistanceM(origin: Coordinate, geometry: Geometry): number {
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
