import meanBy from 'lodash/meanBy';

import type { Coordinate } from '@/domain/geometry/types';
import { FIX_TYPES } from '@/domain/position/types';

import type { Feature, Vertex, VertexMetadata, VertexOrigin } from './types';

export function createUnmeasuredVertex(coordinate: Coordinate, origin: VertexOrigin): Vertex {
  return {
    coordinate,
    origin,
    heightReference: null,
    ellipsoidalHeightM: null,
    measurement: null,
    reading: null,
  };
}

/** Returns the mean horizontal accuracy and the worst fix type of the measured vertices. */
export function summarizeQuality(
  vertices: VertexMetadata[],
): Pick<Feature, 'meanAccuracyM' | 'fixType'> {
  const measurements = vertices.flatMap((vertex) => vertex.measurement ?? []);
  const fixTypes = new Set(measurements.map((measurement) => measurement.fixType));
  return {
    meanAccuracyM:
      measurements.length === 0
        ? null
        : meanBy(measurements, (measurement) => measurement.horizontalAccuracyM),
    fixType: FIX_TYPES.find((fixType) => fixTypes.has(fixType)) ?? null,
  };
}
