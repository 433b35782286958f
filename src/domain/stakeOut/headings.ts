import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { computeConvergenceDeg, getWorkingPlane } from '@/domain/geodesy/workingPlane';
import { normalizeAzimuthDeg } from '@/domain/geometry/angles';
import type { Coordinate } from '@/domain/geometry/types';
import type { GroundPosition } from '@/domain/position/types';

/** Grid bearing = true azimuth − convergence. */
export function convertTrueToGridDeg(
  trueAzimuthDeg: number,
  wgs84Position: Coordinate,
  crsCode: string,
): number {
  const plane = getWorkingPlane(crsCode, wgs84Position);
  return normalizeAzimuthDeg(trueAzimuthDeg - computeConvergenceDeg(plane, wgs84Position));
}

/** Grid bearing = magnetic azimuth + declination − convergence. */
export function convertMagneticToGridDeg(
  magneticAzimuthDeg: number,
  wgs84Position: Coordinate,
  crsCode: string,
  timeMs: number,
): number {
  const trueAzimuthDeg = magneticAzimuthDeg + computeDeclinationDeg(wgs84Position, timeMs);
  return convertTrueToGridDeg(trueAzimuthDeg, wgs84Position, crsCode);
}

const MIN_STEP_M = 0.5;

export interface WalkingDirection {
  /** WGS84. The direction changes once the user is a step away from here. */
  anchor: Coordinate;
  /** Clockwise from true north. `null` before the first step. */
  azimuthDeg: number | null;
}

/** A receiver's own course is noise while the user stands, so the direction comes from positions. */
export function updateWalkingDirection(
  previous: WalkingDirection | null,
  { coordinate, sample }: GroundPosition,
): WalkingDirection {
  if (!previous) {
    return { anchor: coordinate, azimuthDeg: null };
  }
  const { distanceM, azimuthDeg } = solveGeodesicInverse(previous.anchor, coordinate);
  const stepM = Math.max(MIN_STEP_M, sample.horizontalAccuracyM ?? 0);
  return distanceM < stepM ? previous : { anchor: coordinate, azimuthDeg };
}
