import sumBy from 'lodash/sumBy';

import { closeRing, getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry, GeometryType } from '@/domain/geometry/types';

import type { Vertex } from './types';

/** For each line part and each ring. */
export const MIN_VERTEX_COUNTS: Record<GeometryType, number> = { point: 1, line: 2, polygon: 3 };

/** A line part, a ring without its closing vertex, or all the points of a point geometry. */
export interface ShapePath {
  /** A `hole` belongs to the preceding `part`. A `splitOff` line is saved as a new feature. */
  role: 'part' | 'hole' | 'splitOff';
  vertices: Vertex[];
}

/** A geometry whose coordinates carry their metadata. It is immutable. */
export interface Shape {
  geometryType: GeometryType;
  /** Keeps the `Multi…` GeoJSON type of a geometry that has a single part. */
  hasMultiType: boolean;
  paths: ShapePath[];
}

export interface VertexLocation {
  vertex: Vertex;
  path: ShapePath;
  pathIndex: number;
  indexInPath: number;
}

export function createShape(geometryType: GeometryType, vertices: Vertex[] = []): Shape {
  return { geometryType, hasMultiType: false, paths: [{ role: 'part', vertices }] };
}

export function listShapeVertices(shape: Shape): Vertex[] {
  return shape.paths.flatMap((path) => path.vertices);
}

export function countShapeVertices(shape: Shape): number {
  return sumBy(shape.paths, (path) => path.vertices.length);
}

export function locateVertex(shape: Shape, vertexIndex: number): VertexLocation {
  let indexInPath = vertexIndex;
  for (const [pathIndex, path] of shape.paths.entries()) {
    const vertex = path.vertices[indexInPath];
    if (vertex) {
      return { vertex, path, pathIndex, indexInPath };
    }
    indexInPath -= path.vertices.length;
  }
  throw new RangeError(
    `vertexIndex=${vertexIndex} is out of range for vertexCount=${countShapeVertices(shape)}`,
  );
}

export function replacePathVertices(shape: Shape, pathIndex: number, vertices: Vertex[]): Shape {
  const paths = shape.paths.map((path, index) =>
    index === pathIndex ? { ...path, vertices } : path,
  );
  return { ...shape, paths };
}

function listPathRoles(geometry: Geometry): ShapePath['role'][] {
  const listRingRoles = (rings: Coordinate[][]): ShapePath['role'][] =>
    rings.map((_ring, ringIndex) => (ringIndex === 0 ? 'part' : 'hole'));

  switch (geometry.type) {
    case 'Polygon':
      return listRingRoles(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(listRingRoles);
    default:
      return listPaths(geometry).map(() => 'part');
  }
}

/** `vertices` has one entry for each coordinate of `listVertexCoordinates(geometry)`. */
export function convertToShape(geometry: Geometry, vertices: Vertex[]): Shape {
  const geometryType = getGeometryType(geometry);
  const closingVertexCount = geometryType === 'polygon' ? 1 : 0;
  const roles = listPathRoles(geometry);
  let endIndex = 0;
  const paths = listPaths(geometry).map((coordinates, pathIndex) => {
    const startIndex = endIndex;
    endIndex += coordinates.length - closingVertexCount;
    return { role: roles[pathIndex] ?? 'part', vertices: vertices.slice(startIndex, endIndex) };
  });
  return { geometryType, hasMultiType: geometry.type.startsWith('Multi'), paths };
}

export function listPathCoordinates(path: ShapePath): Coordinate[] {
  return path.vertices.map((vertex) => vertex.coordinate);
}

function groupRings(paths: ShapePath[]): Coordinate[][][] {
  const polygons: Coordinate[][][] = [];
  for (const path of paths) {
    if (path.role !== 'hole') {
      polygons.push([]);
    }
    polygons.at(-1)?.push(closeRing(listPathCoordinates(path)));
  }
  return polygons;
}

export function convertToGeometry({ geometryType, hasMultiType, paths }: Shape): Geometry {
  const getSinglePart = <Part>(parts: Part[]): Part | undefined =>
    hasMultiType || parts.length > 1 ? undefined : parts[0];

  switch (geometryType) {
    case 'point': {
      const points = paths.flatMap(listPathCoordinates);
      const point = getSinglePart(points);
      return point
        ? { type: 'Point', coordinates: point }
        : { type: 'MultiPoint', coordinates: points };
    }
    case 'line': {
      const lines = paths.map(listPathCoordinates);
      const line = getSinglePart(lines);
      return line
        ? { type: 'LineString', coordinates: line }
        : { type: 'MultiLineString', coordinates: lines };
    }
    case 'polygon': {
      const polygons = groupRings(paths);
      const polygon = getSinglePart(polygons);
      return polygon
        ? { type: 'Polygon', coordinates: polygon }
        : { type: 'MultiPolygon', coordinates: polygons };
    }
  }
}
