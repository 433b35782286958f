import type { Vector } from './records';
import type { Spline } from './splines';
import { combineVectors, computeNorm, normalizeVector, ORIGIN, subtractVectors } from './vectors';

interface Chord {
  start: Vector;
  end: Vector;
  length: number;
  direction: Vector;
}

/** One equation of a tridiagonal system whose unknowns are the derivatives at the fit points. */
interface Equation {
  lower: number;
  diagonal: number;
  upper: number;
  value: Vector;
}

/** Equal curvature on both sides of a fit point, and no curvature at a free end. */
function createCurvatureEquation(before: Chord | undefined, after: Chord | undefined): Equation {
  const lower = before ? 1 / before.length : 0;
  const upper = after ? 1 / after.length : 0;
  const value = combineVectors(
    before?.direction ?? ORIGIN,
    3 * lower,
    after?.direction ?? ORIGIN,
    3 * upper,
  );
  return { lower, diagonal: 2 * (lower + upper), upper, value };
}

/** The Thomas algorithm. */
function solveTridiagonal(equations: Equation[]): Vector[] {
  let previous = { upper: 0, value: ORIGIN };
  const eliminated = equations.map(({ lower, diagonal, upper, value }) => {
    const pivot = diagonal - lower * previous.upper;
    previous = {
      upper: upper / pivot,
      value: combineVectors(value, 1 / pivot, previous.value, -lower / pivot),
    };
    return previous;
  });
  let solution = ORIGIN;
  const reversedSolutions = eliminated.reverse().map(({ upper, value }) => {
    solution = combineVectors(value, 1, solution, -upper);
    return solution;
  });
  return reversedSolutions.reverse();
}

/** Returns the cubic spline through `fitPoints`, parameterised by chord length as CAD programs do. */
export function interpolateSpline(
  fitPoints: Vector[],
  startTangent?: Vector,
  endTangent?: Vector,
): Spline {
  const chords = fitPoints.flatMap((end, index): Chord[] => {
    const start = fitPoints[index - 1] ?? end;
    const delta = subtractVectors(end, start);
    const length = computeNorm(delta);
    return length > 0 ? [{ start, end, length, direction: normalizeVector(delta) }] : [];
  });
  const tangentsByIndex = { 0: startTangent, [chords.length]: endTangent };
  const derivatives = solveTridiagonal(
    [...chords, undefined].map((chord, index) => {
      const tangent = tangentsByIndex[index];
      return tangent && computeNorm(tangent) > 0
        ? { lower: 0, diagonal: 1, upper: 0, value: normalizeVector(tangent) }
        : createCurvatureEquation(chords[index - 1], chord);
    }),
  );

  // Each chord becomes one Bézier segment, between knots of multiplicity 3.
  const bezierPoints = chords.flatMap(({ start, end, length }, index) => [
    combineVectors(start, 1, derivatives[index] ?? ORIGIN, length / 3),
    combineVectors(end, 1, derivatives[index + 1] ?? ORIGIN, -length / 3),
    end,
  ]);
  const knots = [0, ...derivatives.flatMap((_, index) => [index, index, index]), chords.length];
  return {
    degree: 3,
    knots,
    controlPoints: [...fitPoints.slice(0, 1), ...bezierPoints],
    weights: [],
  };
}
