import { CHORD_TOLERANCE } from './arcs';
import type { Vector } from './records';
import { combineVectors, computeNorm, ORIGIN, scaleVector, subtractVectors } from './vectors';

export interface Spline {
  degree: number;
  knots: number[];
  controlPoints: Vector[];
  /** Empty unless the spline is rational. */
  weights: number[];
}

const MAX_DEGREE = 11;
const MIN_SUBDIVISION_DEPTH = 2;
const MAX_SUBDIVISION_DEPTH = 8;

/** De Boor's algorithm, in homogeneous coordinates. */
function evaluateSpline(
  { degree, knots, controlPoints, weights }: Spline,
  spanIndex: number,
  parameter: number,
): Vector {
  const firstIndex = spanIndex - degree;
  let nodes = controlPoints.slice(firstIndex, spanIndex + 1).map((point, index) => {
    const weight = weights[firstIndex + index] ?? 1;
    return { point: scaleVector(point, weight), weight };
  });
  for (let level = 1; level <= degree; level += 1) {
    const previousNodes = nodes;
    nodes = previousNodes.slice(1).map((node, index) => {
      const previous = previousNodes[index] ?? node;
      const startKnot = knots[firstIndex + level + index] ?? NaN;
      const ratio = (parameter - startKnot) / ((knots[spanIndex + 1 + index] ?? NaN) - startKnot);
      return {
        point: combineVectors(previous.point, 1 - ratio, node.point, ratio),
        weight: previous.weight * (1 - ratio) + node.weight * ratio,
      };
    });
  }
  return scaleVector(nodes[0]?.point ?? ORIGIN, 1 / (nodes[0]?.weight ?? NaN));
}

/** Halves each knot span until its segments are within the chord tolerance. */
export function sampleSpline(spline: Spline): Vector[] {
  const { degree, knots, controlPoints } = spline;
  if (degree > MAX_DEGREE || knots.length !== controlPoints.length + degree + 1) {
    return [];
  }
  const points: Vector[] = [];

  function appendInterval(spanIndex: number, start: number, end: number, depth: number): void {
    const middle = (start + end) / 2;
    const endPoint = evaluateSpline(spline, spanIndex, end);
    const chordMiddle = combineVectors(points.at(-1) ?? endPoint, 0.5, endPoint, 0.5);
    const gap = computeNorm(
      subtractVectors(evaluateSpline(spline, spanIndex, middle), chordMiddle),
    );
    if (depth < MIN_SUBDIVISION_DEPTH || (gap > CHORD_TOLERANCE && depth < MAX_SUBDIVISION_DEPTH)) {
      appendInterval(spanIndex, start, middle, depth + 1);
      appendInterval(spanIndex, middle, end, depth + 1);
    } else {
      points.push(endPoint);
    }
  }

  for (let spanIndex = degree; spanIndex < controlPoints.length; spanIndex += 1) {
    const [start = 0, end = 0] = knots.slice(spanIndex, spanIndex + 2);
    if (end > start) {
      if (points.length === 0) points.push(evaluateSpline(spline, spanIndex, start));
      appendInterval(spanIndex, start, end, 0);
    }
  }
  return points;
}
