import {
  solveGeodesicDirect,
  solveGeodesicInverse,
  traceGeodesicCircle,
} from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';

import { getTrueAzimuthDeg, solveDoubleOffset, solveSingleOffset } from './solveOffset';
import type {
  BaselineSide,
  Observation,
  OffsetMethod,
  OffsetResult,
  OffsetSolution,
} from './types';

const MIN_BASELINE_M = 1;
/** The drawn length of a ray that has no range. */
const DEFAULT_RAY_LENGTH_M = 50;

/** The offset in progress. */
export interface Offset {
  method: OffsetMethod;
  side: BaselineSide;
  observations: Observation[];
}

/** A shot replaces the previous one, unless it comes from the second station of a double offset. */
export function addObservation(offset: Offset, observation: Observation): Offset {
  const [first] = offset.observations;
  const isSecondStation =
    offset.method === 'double' &&
    first !== undefined &&
    solveGeodesicInverse(first.station.coordinate, observation.station.coordinate).distanceM >=
      MIN_BASELINE_M;
  return { ...offset, observations: isSecondStation ? [first, observation] : [observation] };
}

/** Returns `null` while a shot is missing. */
export function solveOffset({ method, side, observations }: Offset): OffsetResult | null {
  const [first, second] = observations;
  if (method === 'single') {
    return first ? solveSingleOffset(first) : null;
  }
  return first && second ? solveDoubleOffset(first, second, side) : null;
}

export function needsBaselineSide({ observations }: Offset): boolean {
  return observations.length === 2 && observations.some(({ shot }) => shot.azimuthDeg === null);
}

/** Returns where the target of one shot can lie: a ray or, without an azimuth, a circle. */
export function traceLocus(observation: Observation): Coordinate[] {
  const { coordinate } = observation.station;
  const distanceM = observation.shot.horizontalDistanceM;
  const azimuthDeg = getTrueAzimuthDeg(observation);
  if (azimuthDeg !== null) {
    const lengthM = distanceM ?? DEFAULT_RAY_LENGTH_M;
    return [coordinate, solveGeodesicDirect(coordinate, azimuthDeg, lengthM)];
  }
  return traceGeodesicCircle(coordinate, distanceM ?? 0);
}

/** A misclosure of over three times the accuracy suggests that the shots hit different targets. */
export function hasLargeMisclosure({ vertex, misclosuresM }: OffsetSolution): boolean {
  const toleranceM = 3 * (vertex.measurement?.horizontalAccuracyM ?? 0);
  return misclosuresM.some((misclosureM) => Math.abs(misclosureM ?? 0) > toleranceM);
}
