import { solveGeodesicDirect, solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { normalizeAzimuthDeg, toDegrees, toRadians } from '@/domain/geometry/angles';

import { AZIMUTH_ERROR_RAD, createOffsetVertex, getRangeErrorM } from './offsetVertex';
import type { BaselineSide, Observation, OffsetResult } from './types';

/** Rays that cross at under 10° or over 170° do not fix a point. */
const MIN_CROSSING_SINE = Math.sin(toRadians(10));

export function getTrueAzimuthDeg({ shot, declinationDeg }: Observation): number | null {
  return shot.azimuthDeg === null
    ? null
    : normalizeAzimuthDeg(shot.azimuthDeg + (shot.isAzimuthTrue ? 0 : declinationDeg));
}

function getStationAccuracyM({ station }: Observation): number {
  return station.measurement?.horizontalAccuracyM ?? 0;
}

function computeMisclosureM({ shot }: Observation, solvedDistanceM: number): number | null {
  return shot.horizontalDistanceM === null ? null : shot.horizontalDistanceM - solvedDistanceM;
}

export function solveSingleOffset(observation: Observation): OffsetResult {
  const distanceM = observation.shot.horizontalDistanceM;
  const azimuthDeg = getTrueAzimuthDeg(observation);
  if (distanceM === null) return { problem: 'missingRange' };
  if (azimuthDeg === null) return { problem: 'missingAzimuth' };

  const target = solveGeodesicDirect(observation.station.coordinate, azimuthDeg, distanceM);
  const accuracyM = Math.hypot(
    getStationAccuracyM(observation),
    getRangeErrorM(observation),
    distanceM * AZIMUTH_ERROR_RAD,
  );
  const vertex = createOffsetVertex(target, accuracyM, [observation]);
  return { solution: { vertex, misclosuresM: [] } };
}

/** Law of sines, with the signed angle between each ray and the baseline. */
function intersectRays(
  first: Observation,
  second: Observation,
  [firstAzimuthDeg, secondAzimuthDeg]: [number, number],
): OffsetResult {
  const baseline = solveGeodesicInverse(first.station.coordinate, second.station.coordinate);
  const backsight = solveGeodesicInverse(second.station.coordinate, first.station.coordinate);
  const firstAngleRad = toRadians(firstAzimuthDeg - baseline.azimuthDeg);
  const secondAngleRad = toRadians(backsight.azimuthDeg - secondAzimuthDeg);
  const crossingSine = Math.sin(firstAngleRad + secondAngleRad);
  if (Math.abs(crossingSine) < MIN_CROSSING_SINE) return { problem: 'nearParallel' };

  const firstDistanceM = (baseline.distanceM * Math.sin(secondAngleRad)) / crossingSine;
  const secondDistanceM = (baseline.distanceM * Math.sin(firstAngleRad)) / crossingSine;
  if (firstDistanceM <= 0 || secondDistanceM <= 0) return { problem: 'behindStation' };

  const target = solveGeodesicDirect(first.station.coordinate, firstAzimuthDeg, firstDistanceM);
  const errorM = Math.hypot(
    ...[first, second].map(getStationAccuracyM),
    firstDistanceM * AZIMUTH_ERROR_RAD,
    secondDistanceM * AZIMUTH_ERROR_RAD,
  );
  return {
    solution: {
      vertex: createOffsetVertex(target, errorM / Math.abs(crossingSine), [first, second]),
      misclosuresM: [
        computeMisclosureM(first, firstDistanceM),
        computeMisclosureM(second, secondDistanceM),
      ],
    },
  };
}

/** Law of cosines. Two circles meet on both sides of the baseline. */
function intersectDistances(
  first: Observation,
  second: Observation,
  side: BaselineSide,
): OffsetResult {
  const firstDistanceM = first.shot.horizontalDistanceM;
  const secondDistanceM = second.shot.horizontalDistanceM;
  if (firstDistanceM === null || secondDistanceM === null) return { problem: 'missingRange' };

  const baseline = solveGeodesicInverse(first.station.coordinate, second.station.coordinate);
  const firstAngleRad = Math.acos(
    (baseline.distanceM ** 2 + firstDistanceM ** 2 - secondDistanceM ** 2) /
      (2 * baseline.distanceM * firstDistanceM),
  );
  if (Number.isNaN(firstAngleRad)) return { problem: 'distancesDoNotMeet' };

  const crossingSine = (baseline.distanceM * Math.sin(firstAngleRad)) / secondDistanceM;
  if (crossingSine < MIN_CROSSING_SINE) return { problem: 'nearParallel' };

  const azimuthDeg = baseline.azimuthDeg + toDegrees(firstAngleRad) * (side === 'left' ? -1 : 1);
  const target = solveGeodesicDirect(first.station.coordinate, azimuthDeg, firstDistanceM);
  const observations = [first, second];
  const errorM = Math.hypot(
    ...observations.map(getStationAccuracyM),
    ...observations.map(getRangeErrorM),
  );
  const vertex = createOffsetVertex(target, errorM / crossingSine, observations);
  return { solution: { vertex, misclosuresM: [] } };
}

/** Intersects the two rays or, when an azimuth is missing, the two distances on `side`. */
export function solveDoubleOffset(
  first: Observation,
  second: Observation,
  side: BaselineSide,
): OffsetResult {
  const firstAzimuthDeg = getTrueAzimuthDeg(first);
  const secondAzimuthDeg = getTrueAzimuthDeg(second);
  return firstAzimuthDeg === null || secondAzimuthDeg === null
    ? intersectDistances(first, second, side)
    : intersectRays(first, second, [firstAzimuthDeg, secondAzimuthDeg]);
}
