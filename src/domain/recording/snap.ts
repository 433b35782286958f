import type { Vertex } from '@/domain/features/types';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Bounds, Coordinate } from '@/domain/geometry/types';

export const SNAP_END_RADIUS_M = 5;

const SCALE_STEP_DEG = 1e-5;

/** A disc on the ground, with the local scale that makes each distance two multiplications. */
export interface SearchArea {
  center: Coordinate;
  radiusM: number;
  metresPerLongitudeDeg: number;
  metresPerLatitudeDeg: number;
}

export interface NearestCoordinate {
  index: number;
  distanceM: number;
}

export function createSearchArea(center: Coordinate, radiusM: number): SearchArea {
  const [longitudeDeg, latitudeDeg] = center;
  const computeScale = (neighbor: Coordinate): number =>
    solveGeodesicInverse(center, neighbor).distanceM / SCALE_STEP_DEG;
  return {
    center,
    radiusM,
    metresPerLongitudeDeg: computeScale([longitudeDeg + SCALE_STEP_DEG, latitudeDeg]),
    metresPerLatitudeDeg: computeScale([longitudeDeg, latitudeDeg + SCALE_STEP_DEG]),
  };
}

export function computeSearchBounds(area: SearchArea): Bounds {
  const [longitudeDeg, latitudeDeg] = area.center;
  const halfWidthDeg = area.radiusM / area.metresPerLongitudeDeg;
  const halfHeightDeg = area.radiusM / area.metresPerLatitudeDeg;
  return [
    longitudeDeg - halfWidthDeg,
    latitudeDeg - halfHeightDeg,
    longitudeDeg + halfWidthDeg,
    latitudeDeg + halfHeightDeg,
  ];
}

/** Returns the coordinate inside `area` that is nearest to its centre. */
export function findNearestCoordinate(
  coordinates: Coordinate[],
  area: SearchArea,
): NearestCoordinate | null {
  let nearest: NearestCoordinate | null = null;
  let index = 0;
  for (const coordinate of coordinates) {
    const distanceM = Math.hypot(
      (coordinate[0] - area.center[0]) * area.metresPerLongitudeDeg,
      (coordinate[1] - area.center[1]) * area.metresPerLatitudeDeg,
    );
    if (distanceM <= area.radiusM && (!nearest || distanceM < nearest.distanceM)) {
      nearest = { index, distanceM };
    }
    index++;
  }
  return nearest;
}

/** Copies X, Y and Z exactly, and therefore the accuracy too. The reading stays with `target`. */
export function createSnappedVertex(target: Vertex): Vertex {
  return { ...target, origin: 'snapped', reading: null };
}
