// Every function takes WGS84 coordinates, and measures horizontally in the working plane of `crsCode`.
import sumBy from 'lodash/sumBy';

import { getWorkingPlane } from '@/domain/geodesy/workingPlane';

import { normalizeAzimuthDeg, toDegrees } from './angles';
import { getGeometryType, listPaths, mapVertices } from './coordinates';
import type { Coordinate, Geometry } from './types';

/** Coordinates are relative to the first vertex, so that their products keep their precision. */
function projectToLocalPlane(geometry: Geometry, crsCode: string): Geometry {
  const firstVertex = listPaths(geometry)[0]?.[0];
  if (!firstVertex) {
    return geometry;
  }
  const plane = getWorkingPlane(crsCode, firstVertex);
  const origin = plane.fromWgs84(firstVertex);
  return mapVertices(geometry, (coordinate) => {
    const point = plane.fromWgs84(coordinate);
    return [point[0] - origin[0], point[1] - origin[1]];
  });
}

function sumOverSegments(
  path: Coordinate[],
  measureSegment: (start: Coordinate, end: Coordinate) => number,
): number {
  return path.reduce((total, end, index) => total + measureSegment(path[index - 1] ?? end, end), 0);
}

/** The shoelace formula. */
function computeRingAreaM2(ring: Coordinate[]): number {
  return Math.abs(sumOverSegments(ring, (start, end) => start[0] * end[1] - end[0] * start[1])) / 2;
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
  return sumBy(listPaths(projectToLocalPlane(geometry, crsCode)), (path) =>
    sumOverSegments(path, (start, end) => Math.hypot(end[0] - start[0], end[1] - start[1])),
  );
}

/** Returns the area of every part, less its holes. Points and lines give 0. */
export function computeAreaM2(geometry: Geometry, crsCode: string): number {
  return sumBy(
    listPolygons(projectToLocalPlane(geometry, crsCode)),
    ([outerRing = [], ...holes]) => computeRingAreaM2(outerRing) - sumBy(holes, computeRingAreaM2),
  );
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
