import { toRadians } from '@/domain/geometry/angles';

import { type BulgeVertex, sampleArc, samplePolyline } from './arcs';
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
  return splitRecord(record, 10).map((vertex) => ({
    point: [getNumber(vertex, 10), getNumber(vertex, 20), elevation],
    bulge: getNumber(vertex, 42),
  }));
}

function sampleArcEdge(edge: DxfRecord, firstAxis: Vector, axisRatio: number): Vector[] {
  // The angles of a clockwise edge are measured clockwise.
  const signedRatio = getNumber(edge, 73, 1) === 0 ? -axisRatio : axisRatio;
  const secondAxis: Vector = [-firstAxis[1] * signedRatio, firstAxis[0] * signedRatio, 0];

  // Unlike an ELLIPSE, an edge stores true angles and not the parameters of the ellipse.
  function getParameterRad(code: number): number {
    const angleRad = toRadians(getNumber(edge, code));
    return Math.atan2(Math.sin(angleRad) / axisRatio, Math.cos(angleRad));
  }

  return sampleArc(
    { center: getVector(edge, 10), firstAxis, secondAxis },
    getParameterRad(50),
    getParameterRad(51),
  );
}

function sampleEdge(edge: DxfRecord): Vector[] {
  switch (getNumber(edge, 72)) {
    case EDGE_TYPES.line:
      return [getVector(edge, 10), getVector(edge, 11)];
    case EDGE_TYPES.circularArc:
      return sampleArcEdge(edge, [getNumber(edge, 40), 0, 0], 1);
    case EDGE_TYPES.ellipticArc:
      return sampleArcEdge(edge, getVector(edge, 11), getNumber(edge, 40));
    case EDGE_TYPES.spline:
      return sampleSpline({
        degree: getNumber(edge, 94),
        knots: listTexts(edge, 40).slice(0, getNumber(edge, 95)).map(Number),
        controlPoints: listVectors(edge, 10).slice(0, getNumber(edge, 96)),
        weights: listTexts(edge, 42).map(Number),
      });
    default:
      return [];
  }
}

/** Returns the outlines of a HATCH, in its object coordinates. */
export function listHatchBoundaries(hatch: DxfRecord): Vector[][] {
  const elevation = getNumber(hatch, 30);
  return splitRecord(hatch, 92).map((boundary) => {
    // The count leaves out the seed points, which follow the last boundary under the same codes.
    const itemCount = getNumber(boundary, 93);
    if (hasFlag(boundary, 92, POLYLINE_BOUNDARY_FLAG)) {
      return samplePolyline(listBulgeVertices(boundary, elevation).slice(0, itemCount), true);
    }
    // Each edge ends where the next one starts.
    return splitRecord(boundary, 72)
      .flatMap((edge) => sampleEdge(edge).slice(0, -1))
      .map(([x, y]): Vector => [x, y, elevation]);
  });
}
