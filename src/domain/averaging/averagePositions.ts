import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import min from 'lodash/min';

import type { Vertex } from '@/domain/features/types';
import { getWorkingPlane } from '@/domain/geodesy/workingPlane';
import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import { findWorstFixType } from '@/domain/position/accuracy';
import type { GroundPosition } from '@/domain/position/types';

export interface Scatter {
  /** WGS84, without Z. */
  meanCoordinate: Coordinate;
  stdDevM: number;
  /** The offset of each position from the mean, in the working plane. */
  offsets: { eastM: number; northM: number }[];
}

/** stdDev = √(Σ((x − x̄)² + (y − ȳ)²) / n). Returns `null` when `positions` is empty. */
export function computeScatter(positions: GroundPosition[], crsCode: string): Scatter | null {
  const firstPosition = positions[0];
  if (!firstPosition) {
    return null;
  }
  const plane = getWorkingPlane(crsCode, firstPosition.coordinate);
  const points = positions.map((position) => plane.fromWgs84(position.coordinate));
  const meanX = meanBy(points, (point) => point[0]);
  const meanY = meanBy(points, (point) => point[1]);
  const offsets = points.map((point) => ({ eastM: point[0] - meanX, northM: point[1] - meanY }));
  const variance = meanBy(offsets, (offset) => offset.eastM ** 2 + offset.northM ** 2);
  return { meanCoordinate: plane.toWgs84([meanX, meanY]), stdDevM: Math.sqrt(variance), offsets };
}

function averageKnownValues(values: (number | null | undefined)[]): number | null {
  const knownValues = values.filter((value) => typeof value === 'number');
  return knownValues.length === 0 ? null : mean(knownValues);
}

/**
 * Returns the vertex of one or more accepted positions that share a source, an antenna height and a
 * height reference. The accuracy is not divided by √n, because successive GNSS errors are correlated.
 */
export function averagePositions(positions: GroundPosition[], crsCode: string): Vertex {
  const samples = positions.map((position) => position.sample);
  const scatter = computeScatter(positions, crsCode);
  const lastPosition = positions.at(-1);
  const horizontalAccuracyM = averageKnownValues(
    samples.map((sample) => sample.horizontalAccuracyM),
  );
  if (!scatter || !lastPosition || horizontalAccuracyM === null) {
    throw new RangeError(`positions (length=${positions.length}) has no known horizontalAccuracyM`);
  }
  const [longitudeDeg, latitudeDeg] = scatter.meanCoordinate;
  const z = averageKnownValues(positions.map((position) => position.coordinate[2]));

  return {
    coordinate: createCoordinate(longitudeDeg, latitudeDeg, z),
    origin: 'gnss',
    heightReference:
      positions.find((position) => position.heightReference)?.heightReference ?? null,
    ellipsoidalHeightM: averageKnownValues(
      positions.map((position) => position.ellipsoidalHeightM),
    ),
    reading: null,
    measurement: {
      measuredAt: new Date(lastPosition.sample.timeMs).toISOString(),
      fixType: findWorstFixType(samples) ?? 'none',
      horizontalAccuracyM,
      verticalAccuracyM: averageKnownValues(samples.map((sample) => sample.verticalAccuracyM)),
      isAccuracyEstimated: samples.some((sample) => sample.isAccuracyEstimated),
      sampleCount: samples.length,
      stdDevM: scatter.stdDevM,
      satelliteCount: min(samples.map((sample) => sample.satelliteCount)) ?? null,
      antennaHeightM: lastPosition.antennaHeightM,
      instrumentName: lastPosition.instrumentName,
    },
  };
}
