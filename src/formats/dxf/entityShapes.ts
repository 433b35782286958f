import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import { toRadians } from '@/domain/geometry/angles';
import type { GeometryType } from '@/domain/geometry/types';

import { createCircle, FULL_TURN_RAD, sampleArc, samplePolyline } from './arcs';
import { listBulgeVertices, listHatchBoundaries } from './hatchBoundaries';
import { interpolateSpline } from './interpolateSpline';
import {
  type DxfRecord,
  getNumber,
  getVector,
  hasFlag,
  listTexts,
  listVectors,
  type Vector,
} from './records';
import { sampleSpline } from './splines';
import { computeCrossProduct, createObjectTransform, getExtrusion, scaleVector } from './vectors';

/** In the coordinates of the drawing or block that holds the entity. */
export interface EntityShape {
  geometryType: GeometryType;
  paths: Vector[][];
}

export const POLYLINE_FLAGS = { closed: 1, threeDimensional: 8, mesh: 16 | 64 };

const SPLINE_FRAME_VERTEX_FLAG = 16;

function createShape(geometryType: GeometryType, path: Vector[]): EntityShape {
  return { geometryType, paths: [path] };
}

/** For the entities whose points are in their own plane. */
function createPlanarShape(
  entity: DxfRecord,
  geometryType: GeometryType,
  paths: Vector[][],
): EntityShape {
  const transform = createObjectTransform(entity);
  return { geometryType, paths: paths.map((path) => path.map(transform)) };
}

function readPolyline(entity: DxfRecord): EntityShape | null {
  if (hasFlag(entity, 70, POLYLINE_FLAGS.mesh)) {
    return null;
  }
  const elevation = getNumber(entity, 30);
  const vertices = entity.children
    .filter((vertex) => !hasFlag(vertex, 70, SPLINE_FRAME_VERTEX_FLAG))
    .map((vertex) => {
      const point = getVector(vertex, 10);
      point[2] ||= elevation;
      return { point, bulge: getNumber(vertex, 42) };
    });
  const path = samplePolyline(vertices, hasFlag(entity, 70, POLYLINE_FLAGS.closed));
  return hasFlag(entity, 70, POLYLINE_FLAGS.threeDimensional)
    ? createShape('line', path)
    : createPlanarShape(entity, 'line', [path]);
}

function sampleLightweightPolyline(entity: DxfRecord): Vector[] {
  const vertices = listBulgeVertices(entity, getNumber(entity, 38));
  return samplePolyline(vertices, hasFlag(entity, 70, POLYLINE_FLAGS.closed));
}

/** Returns the closed outline of a face. A triangle repeats its third corner or omits the fourth. */
function listCorners(entity: DxfRecord, xCodes: number[]): Vector[] {
  const usedCodes = xCodes.filter((xCode) => entity.codes.includes(xCode));
  const corners = uniqWith(
    usedCodes.map((xCode) => getVector(entity, xCode)),
    isEqual,
  );
  return corners.concat(corners.slice(0, 1));
}

function sampleCircularArc(entity: DxfRecord): Vector[] {
  const circle = createCircle(getVector(entity, 10), getNumber(entity, 40));
  return sampleArc(circle, toRadians(getNumber(entity, 50)), toRadians(getNumber(entity, 51)));
}

function sampleEllipse(entity: DxfRecord): Vector[] {
  const firstAxis = getVector(entity, 11);
  const secondAxis = scaleVector(
    computeCrossProduct(getExtrusion(entity), firstAxis),
    getNumber(entity, 40),
  );
  const ellipse = { center: getVector(entity, 10), firstAxis, secondAxis };
  return sampleArc(ellipse, getNumber(entity, 41), getNumber(entity, 42, FULL_TURN_RAD));
}

function sampleSplineEntity(entity: DxfRecord): Vector[] {
  const controlPoints = listVectors(entity, 10);
  if (controlPoints.length === 0) {
    return sampleSpline(
      interpolateSpline(listVectors(entity, 11), getVector(entity, 12), getVector(entity, 13)),
    );
  }
  return sampleSpline({
    degree: getNumber(entity, 71),
    knots: listTexts(entity, 40).map(Number),
    controlPoints,
    weights: listTexts(entity, 41).map(Number),
  });
}

/** Returns `null` for an entity type that Jalon does not draw. */
export function readEntityShape(entity: DxfRecord): EntityShape | null {
  switch (entity.type) {
    case 'POINT':
    case 'MTEXT':
      return createShape('point', [getVector(entity, 10)]);
    case 'TEXT':
    case 'INSERT':
      return createPlanarShape(entity, 'point', [[getVector(entity, 10)]]);
    case 'LINE':
      return createShape('line', [getVector(entity, 10), getVector(entity, 11)]);
    case 'LWPOLYLINE':
      return createPlanarShape(entity, 'line', [sampleLightweightPolyline(entity)]);
    case 'POLYLINE':
      return readPolyline(entity);
    case 'ARC':
    case 'CIRCLE':
      return createPlanarShape(entity, 'line', [sampleCircularArc(entity)]);
    case 'ELLIPSE':
      return createShape('line', sampleEllipse(entity));
    case 'SPLINE':
      return createShape('line', sampleSplineEntity(entity));
    case 'HATCH':
      return createPlanarShape(entity, 'polygon', listHatchBoundaries(entity));
    case '3DFACE':
      return createShape('polygon', listCorners(entity, [10, 11, 12, 13]));
    case 'SOLID':
    case 'TRACE':
      // Their corners are in a Z order.
      return createPlanarShape(entity, 'polygon', [listCorners(entity, [10, 11, 13, 12])]);
    default:
      return null;
  }
}
