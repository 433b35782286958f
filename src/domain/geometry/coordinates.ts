import flatten from 'lodash/flatten';

import type { Bounds, Coordinate, Geometry, GeometryType } from './types';

const GEOMETRY_TYPE_BY_GEOJSON_TYPE: Record<Geometry['type'], GeometryType> = {
  Point: 'point',
  MultiPoint: 'point',
  LineString: 'line',
  MultiLineString: 'line',
  Polygon: 'polygon',
  MultiPolygon: 'polygon',
};

export function getGeometryType(geometry: Pick<Geometry, 'type'>): GeometryType {
  return GEOMETRY_TYPE_BY_GEOJSON_TYPE[geometry.type];
}

export function createCoordinate(x: number, y: number, z?: number | null): Coordinate {
  return z === undefined || z === null ? [x, y] : [x, y, z];
}

/** Compares X and Y, and ignores Z. */
export function isSameLocation(first: Coordinate, second: Coordinate): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function isClosedPath(path: Coordinate[]): boolean {
  const first = path[0];
  const last = path[path.length - 1];
  return first !== undefined && last !== undefined && isSameLocation(first, last);
}

/** Returns each line or closed ring of `geometry`. Points form a single path. */
export function listPaths(geometry: Geometry): Coordinate[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

/**
 * Returns the vertices of every part and ring, without the coordinate that closes a ring.
 * The index in this list is the vertex index used throughout the app.
 */
export function listVertexCoordinates(geometry: Geometry): Coordinate[] {
  const paths = listPaths(geometry);
  const hasRings = getGeometryType(geometry) === 'polygon';
  return flatten(hasRings ? paths.map((ring) => ring.slice(0, -1)) : paths);
}

export function closeRing(openRing: Coordinate[]): Coordinate[] {
  const ring = openRing.slice();
  if (openRing[0]) ring.push(openRing[0]);
  return ring;
}

/** Returns `geometry` with each vertex replaced by the result of `transform`. Rings stay closed. */
export function mapVertices(
  geometry: Geometry,
  transform: (coordinate: Coordinate, vertexIndex: number) => Coordinate,
): Geometry {
  let vertexIndex = 0;
  const mapVertex = (coordinate: Coordinate): Coordinate => transform(coordinate, vertexIndex++);
  const mapLine = (line: Coordinate[]): Coordinate[] => line.map(mapVertex);
  const mapRings = (rings: Coordinate[][]): Coordinate[][] =>
    rings.map((ring) => closeRing(mapLine(ring.slice(0, -1))));

  switch (geometry.type) {
    case 'Point':
      return { type: geometry.type, coordinates: mapVertex(geometry.coordinates) };
    case 'MultiPoint':
    case 'LineString':
      return { type: geometry.type, coordinates: mapLine(geometry.coordinates) };
    case 'MultiLineString':
      return { type: geometry.type, coordinates: geometry.coordinates.map(mapLine) };
    case 'Polygon':
      return { type: geometry.type, coordinates: mapRings(geometry.coordinates) };
    case 'MultiPolygon':
      return { type: geometry.type, coordinates: geometry.coordinates.map(mapRings) };
  }
}

export function computeBounds(geometry: Geometry): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const path of listPaths(geometry)) {
    for (const coordinate of path) {
      const x = coordinate[0];
      const y = coordinate[1];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return [minX, minY, maxX, maxY];
}

export function computePointBounds(coordinates: Coordinate[]): Bounds {
  return computeBounds({ type: 'MultiPoint', coordinates });
}

export function getBoundsCenter([minX, minY, maxX, maxY]: Bounds): Coordinate {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}
