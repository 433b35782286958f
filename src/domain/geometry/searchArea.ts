import { computeGroundScale, type GroundScale } from './groundDistance';
import type { Bounds, Coordinate } from './types';

/** A disc on the ground, with the local scale that makes each distance two multiplications. */
export interface SearchArea extends GroundScale {
  center: Coordinate;
  radiusM: number;
}

export interface NearestCoordinate {
  index: number;
  distanceM: number;
}

export function createSearchArea(center: Coordinate, radiusM: number): SearchArea {
  return { center, radiusM, ...computeGroundScale(center) };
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
