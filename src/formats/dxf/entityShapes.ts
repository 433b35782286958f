import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import { toRadians } from '@/domain/geometry/angles';
import type { GeometryType } from '@/domain/geometry/types';

import { createCircle, FULL_TURN_RAD, sampleArc, samplePolyline } from './arcs';
import { ARC_CODES, COMMON_CODES, CORNER_CODES, POLYLINE_CODES, SPLINE_CODES } from './groupCodes';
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

const FACE_OUTLINE_CODES = Object.values(CORNER_CODES);

/** The corners of a SOLID and of a TRACE are in a Z order. */
const SOLID_OUTLINE_CODES = [
  CORNER_CODES.first,
  CORNER_CODES.second,
  CORNER_CODES.fourth,
  CORNER_CODES.third,
];

function createEntityShape(geometryType: GeometryType, path: Vector[]): EntityShape {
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
  if (hasFlag(entity, COMMON_CODES.flags, POLYLINE_FLAGS.mesh)) {
    return null;
  }
  const elevation = getNumber(entity, COMMON_CODES.pointZ);
  const vertices = entity.children
    .filter((vertex) => !hasFlag(vertex, COMMON_CODES.flags, SPLINE_FRAME_VERTEX_FLAG))
    .map((vertex) => {
      const point = getVector(vertex, COMMON_CODES.point);
      point[2] ||= elevation;
      return { point, bulge: getNumber(vertex, POLYLINE_CODES.bulge) };
    });
  const path = samplePolyline(vertices, hasFlag(entity, COMMON_CODES.flags, POLYLINE_FLAGS.closed));
  return hasFlag(entity, COMMON_CODES.flags, POLYLINE_FLAGS.threeDimensional)
    ? createEntityShape('line', path)
    : createPlanarShape(entity, 'line', [path]);
}

function sampleLightweightPolyline(entity: DxfRecord): Vector[] {
  const vertices = listBulgeVertices(entity, getNumber(entity, POLYLINE_CODES.elevation));
  return samplePolyline(vertices, hasFlag(entity, COMMON_CODES.flags, POLYLINE_FLAGS.closed));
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
  const circle = createCircle(
    getVector(entity, COMMON_CODES.point),
    getNumber(entity, ARC_CODES.radius),
  );
  return sampleArc(
    circle,
    toRadians(getNumber(entity, ARC_CODES.startAngle)),
    toRadians(getNumber(entity, ARC_CODES.endAngle)),
  );
}

function sampleEllipse(entity: DxfRecord): Vector[] {
  const firstAxis = getVector(entity, ARC_CODES.majorAxis);
  const secondAxis = scaleVector(
    computeCrossProduct(getExtrusion(entity), firstAxis),
    getNumber(entity, ARC_CODES.axisRatio),
  );
  const ellipse = { center: getVector(entity, COMMON_CODES.point), firstAxis, secondAxis };
  return sampleArc(
    ellipse,
    getNumber(entity, ARC_CODES.startParameter),
    getNumber(entity, ARC_CODES.endParameter, FULL_TURN_RAD),
  );
}

function sampleSplineEntity(entity: DxfRecord): Vector[] {
  const controlPoints = listVectors(entity, SPLINE_CODES.controlPoint);
  if (controlPoints.length === 0) {
    return sampleSpline(
      interpolateSpline(
        listVectors(entity, SPLINE_CODES.fitPoint),
        getVector(entity, SPLINE_CODES.startTangent),
        getVector(entity, SPLINE_CODES.endTangent),
      ),
    );
  }
  return sampleSpline({
    degree: getNumber(entity, SPLINE_CODES.degree),
    knots: listTexts(entity, SPLINE_CODES.knot).map(Number),
    controlPoints,
    weights: listTexts(entity, SPLINE_CODES.weight).map(Number),
  });
}

/** Returns `null` for an entity type that Jalon does not draw. */
export function readEntityShape(entity: DxfRecord): EntityShape | null {
  switch (entity.type) {
    case 'POINT':
    case 'MTEXT':
      return createEntityShape('point', [getVector(entity, COMMON_CODES.point)]);
    case 'TEXT':
    case 'INSERT':
      return createPlanarShape(entity, 'point', [[getVector(entity, COMMON_CODES.point)]]);
    case 'LINE':
      return createEntityShape('line', [
        getVector(entity, COMMON_CODES.point),
        getVector(entity, COMMON_CODES.secondPoint),
      ]);
    case 'LWPOLYLINE':
      return createPlanarShape(entity, 'line', [sampleLightweightPolyline(entity)]);
    case 'POLYLINE':
      return readPolyline(entity);
    case 'ARC':
    case 'CIRCLE':
      return createPlanarShape(entity, 'line', [sampleCircularArc(entity)]);
    case 'ELLIPSE':
      return createEntityShape('line', sampleEllipse(entity));
    case 'SPLINE':
      return createEntityShape('line', sampleSplineEntity(entity));
    case 'HATCH':
      return createPlanarShape(entity, 'polygon', listHatchBoundaries(entity));
    case '3DFACE':
      return createEntityShape('polygon', listCorners(entity, FACE_OUTLINE_CODES));
    case 'SOLID':
    case 'TRACE':
      return createPlanarShape(entity, 'polygon', [listCorners(entity, SOLID_OUTLINE_CODES)]);
    default:
      return null;
  }
}
