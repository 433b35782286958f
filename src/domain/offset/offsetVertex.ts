import compact from 'lodash/compact';
import max from 'lodash/max';
import mean from 'lodash/mean';
import uniq from 'lodash/uniq';

import type { Vertex } from '@/domain/features/types';
import { summarizeQuality } from '@/domain/features/vertices';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { computeUndulationM } from '@/domain/geodesy/heights';
import { toRadians } from '@/domain/geometry/angles';
import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';

import type { Observation } from './types';

// The nominal errors of a rangefinder.
const RANGE_ERROR_M = 0.3;
const LOW_QUALITY_RANGE_ERROR_M = 1;
const INCLINATION_ERROR_RAD = toRadians(0.25);
export const AZIMUTH_ERROR_RAD = toRadians(1);

export function getRangeErrorM({ shot }: Observation): number {
  return shot.isLowQuality ? LOW_QUALITY_RANGE_ERROR_M : RANGE_ERROR_M;
}

interface TargetHeight extends Pick<Vertex, 'heightReference'> {
  z: number;
  ellipsoidalHeightM: number;
  accuracyM: number | null;
}

function computeTargetHeight(observation: Observation, target: Coordinate): TargetHeight | null {
  const { coordinate, ellipsoidalHeightM, heightReference, measurement } = observation.station;
  const { inclinationDeg, instrumentHeightM } = observation.shot;
  if (
    coordinate[2] === undefined ||
    ellipsoidalHeightM === null ||
    inclinationDeg === null ||
    instrumentHeightM === null
  ) {
    return null;
  }
  const { distanceM } = solveGeodesicInverse(coordinate, target);
  const slope = Math.tan(toRadians(inclinationDeg));
  const riseM = instrumentHeightM + distanceM * slope;
  const riseErrorM = Math.hypot(
    distanceM * INCLINATION_ERROR_RAD,
    getRangeErrorM(observation) * slope,
  );
  const stationAccuracyM = measurement?.verticalAccuracyM ?? null;
  // An inclination refers to the geoid, which slopes against the ellipsoid.
  const { geoid } = observation;
  const undulationM = geoid?.id === heightReference ? computeUndulationM(geoid, target) : null;
  const z = coordinate[2] + riseM;
  return {
    heightReference,
    z,
    ellipsoidalHeightM: undulationM === null ? ellipsoidalHeightM + riseM : z + undulationM,
    accuracyM: stationAccuracyM === null ? null : Math.hypot(stationAccuracyM, riseErrorM),
  };
}

/** Z is the mean of the heights that the observations give, and the fix type is the worst. */
export function createOffsetVertex(
  target: Coordinate,
  horizontalAccuracyM: number,
  observations: Observation[],
): Vertex {
  const heights = compact(observations.map((entry) => computeTargetHeight(entry, target)));
  const averageHeight = (key: 'z' | 'ellipsoidalHeightM'): number | null =>
    heights.length === 0 ? null : mean(heights.map((height) => height[key]));
  const stations = observations.map(({ station }) => station);
  const lastMeasurement = stations.at(-1)?.measurement ?? null;
  const instrumentNames = observations.flatMap(({ station, shot }) => [
    station.measurement?.instrumentName,
    shot.instrumentName,
  ]);
  return {
    coordinate: createCoordinate(target[0], target[1], averageHeight('z')),
    origin: 'offset',
    heightReference: heights[0]?.heightReference ?? null,
    ellipsoidalHeightM: averageHeight('ellipsoidalHeightM'),
    reading: null,
    measurement: lastMeasurement && {
      ...lastMeasurement,
      horizontalAccuracyM,
      verticalAccuracyM: max(heights.map((height) => height.accuracyM)) ?? null,
      // The errors of the rangefinder are nominal values, which it does not report.
      isAccuracyEstimated: true,
      fixType: summarizeQuality(stations).fixType ?? lastMeasurement.fixType,
      instrumentName: uniq(compact(instrumentNames)).join(' + '),
    },
  };
}
