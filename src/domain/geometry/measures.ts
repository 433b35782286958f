// Every function takes WGS84 coordinates, and measures horizontally in the working plane of `crsCode`.
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { getWorkingPlane } from '@/domain/geodesy/workingPlane';

import { normalizeAzimuthDeg, toDegrees } from './angles';
import { getGeometryType, listPaths, mapVertices } from './coordinates';
import { findSelfIntersection } from './selfIntersection';
import { computeSignedArea } from './signedArea';
import type { Coordinate, Geometry } from './types';

function projectToWorkingPlane(geometry: Geometry, crsCode: string): Geometry {
  const firstVertex = listPaths(geometry)[0]?.[0];
  return firstVertex
    ? mapVertices(geometry, getWorkingPlane(crsCode, firstVertex).fromWgs84)
    : geometry;
}

function computePathLength(path: Coordinate[]): number {
  return path.reduce((length, end, index) => {
    const start = path[index - 1] ?? end;
    return length + Math.hypot(end[0] - start[0], end[1] - start[1]);
  }, 0);
}

function computeRingAreaM2(ring: Coordinate[]): number {
  return Math.abs(computeSignedArea(ring));
}

function listPolygons(geometry: Geometry): Coordinate[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Returns the length of a line, or the perimeter of a surface with its holes. Points give 0. */
export function computeLengthM(geometry: Geometry, crsCode: string): number {
  if (getGeometryType(geometry) === 'point') {
    return 0;
  }
  return sumBy(listPaths(projectToWorkingPlane(geometry, crsCode)), computePathLength);
}

/**
 * Returns the area of every part, less its holes. Points and lines give 0. An outline that crosses
 * itself gives `null`, because its loops would cancel each other.
 */
export function computeAreaM2(geometry: Geometry, crsCode: string): number | null {
  if (findSelfIntersection(geometry)) {
    return null;
  }
  return sumBy(
    listPolygons(projectToWorkingPlane(geometry, crsCode)),
    ([outerRing = [], ...holes]) => computeRingAreaM2(outerRing) - sumBy(holes, computeRingAreaM2),
  );
}

/** Returns `null` when the area of one of `features` is unknown. */
export function computeTotalAreaM2(
  features: { geometry: Geometry }[],
  crsCode: string,
): number | null {
  const areasM2 = features.map(({ geometry }) => computeAreaM2(geometry, crsCode));
  return areasM2.includes(null) ? null : sum(areasM2);
}

export interface GridVector {
  eastM: number;
  northM: number;
  distanceM: number;
  /** Clockwise from grid north, from 0° to 360°. */
  bearingDeg: number;
}

export function computeGridVector(start: Coordinate, end: Coordinate, crsCode: string): GridVector {
  const plane = getWorkingPlane(crsCode, start);
  const startPoint = plane.fromWgs84(start);
  const endPoint = plane.fromWgs84(end);
  const eastM = endPoint[0] - startPoint[0];
  const northM = endPoint[1] - startPoint[1];
  return {
    eastM,
    northM,
    distanceM: Math.hypot(eastM, northM),
    bearingDeg: normalizeAzimuthDeg(toDegrees(Math.atan2(eastM, northM))),
  };
}
