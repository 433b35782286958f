import meanBy from 'lodash/meanBy';

import type { Coordinate } from '@/domain/geometry/types';
import { findWorstFixType } from '@/domain/position/accuracy';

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

/** Copies X, Y and Z exactly, and therefore the accuracy too. The reading stays with `target`. */
export function createSnappedVertex(target: Vertex): Vertex {
  return { ...target, origin: 'snapped', reading: null };
}

/** Returns the mean horizontal accuracy and the worst fix type of the measured vertices. */
export function summarizeQuality(
  vertices: VertexMetadata[],
): Pick<Feature, 'meanAccuracyM' | 'fixType'> {
  const measurements = vertices.flatMap((vertex) => vertex.measurement ?? []);

  return {
    meanAccuracyM:
      measurements.length === 0
        ? null
        : meanBy(measurements, (measurement) => measurement.horizontalAccuracyM),
    fixType: findWorstFixType(measurements),
  };
}
