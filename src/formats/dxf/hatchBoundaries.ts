import { toRadians } from '@/domain/geometry/angles';

import { type BulgeVertex, sampleArc, samplePolyline } from './arcs';
import { ARC_CODES, COMMON_CODES, HATCH_CODES, POLYLINE_CODES, SPLINE_CODES } from './groupCodes';
import {
  type DxfRecord,
  getNumber,
  getVector,
  hasFlag,
  listTexts,
  listVectors,
  splitRecord,
  type Vector,
} from './records';
import { sampleSpline } from './splines';

const POLYLINE_BOUNDARY_FLAG = 2;
const EDGE_TYPES = { line: 1, circularArc: 2, ellipticArc: 3, spline: 4 };

/** Reads the vertices of a LWPOLYLINE or of a polyline boundary. */
export function listBulgeVertices(record: DxfRecord, elevation: number): BulgeVertex[] {
  return splitRecord(record, COMMON_CODES.point).map((vertex) => ({
    point: [
      getNumber(vertex, COMMON_CODES.point),
      getNumber(vertex, COMMON_CODES.pointY),
      elevation,
    ],
    bulge: getNumber(vertex, POLYLINE_CODES.bulge),
  }));
}

function sampleArcEdge(edge: DxfRecord, firstAxis: Vector, axisRatio: number): Vector[] {
  // The angles of a clockwise edge are measured clockwise.
  const signedRatio =
    getNumber(edge, HATCH_CODES.isCounterClockwise, 1) === 0 ? -axisRatio : axisRatio;
  const secondAxis: Vector = [-firstAxis[1] * signedRatio, firstAxis[0] * signedRatio, 0];

  // Unlike an ELLIPSE, an edge stores true angles and not the parameters of the ellipse.
  function getParameterRad(code: number): number {
    const angleRad = toRadians(getNumber(edge, code));
    return Math.atan2(Math.sin(angleRad) / axisRatio, Math.cos(angleRad));
  }

  return sampleArc(
    { center: getVector(edge, COMMON_CODES.point), firstAxis, secondAxis },
    getParameterRad(ARC_CODES.startAngle),
    getParameterRad(ARC_CODES.endAngle),
  );
}

function sampleEdge(edge: DxfRecord): Vector[] {
  switch (getNumber(edge, HATCH_CODES.edgeType)) {
    case EDGE_TYPES.line:
      return [getVector(edge, COMMON_CODES.point), getVector(edge, COMMON_CODES.secondPoint)];
    case EDGE_TYPES.circularArc:
      return sampleArcEdge(edge, [getNumber(edge, ARC_CODES.radius), 0, 0], 1);
    case EDGE_TYPES.ellipticArc:
      return sampleArcEdge(
        edge,
        getVector(edge, ARC_CODES.majorAxis),
        getNumber(edge, ARC_CODES.axisRatio),
      );
    case EDGE_TYPES.spline:
      return sampleSpline({
        degree: getNumber(edge, HATCH_CODES.splineDegree),
        knots: listTexts(edge, SPLINE_CODES.knot)
          .slice(0, getNumber(edge, HATCH_CODES.knotCount))
          .map(Number),
        controlPoints: listVectors(edge, SPLINE_CODES.controlPoint).slice(
          0,
          getNumber(edge, HATCH_CODES.controlPointCount),
        ),
        weights: listTexts(edge, HATCH_CODES.splineWeight).map(Number),
      });
    default:
      return [];
  }
}

/** Returns the outlines of a HATCH, in its object coordinates. */
export function listHatchBoundaries(hatch: DxfRecord): Vector[][] {
  const elevation = getNumber(hatch, COMMON_CODES.pointZ);
  return splitRecord(hatch, HATCH_CODES.boundaryFlags).map((boundary) => {
    // The count leaves out the seed points, which follow the last boundary under the same codes.
    const itemCount = getNumber(boundary, HATCH_CODES.itemCount);
    if (hasFlag(boundary, HATCH_CODES.boundaryFlags, POLYLINE_BOUNDARY_FLAG)) {
      return samplePolyline(listBulgeVertices(boundary, elevation).slice(0, itemCount), true);
    }
    // Each edge ends where the next one starts.
    return splitRecord(boundary, HATCH_CODES.edgeType)
      .flatMap((edge) => sampleEdge(edge).slice(0, -1))
      .map(([x, y]): Vector => [x, y, elevation]);
  });
}
