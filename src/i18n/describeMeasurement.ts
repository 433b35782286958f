import type { TFunction } from 'i18next';

import { ELLIPSOID_HEIGHT_REFERENCE, type Vertex } from '@/domain/features/types';
import { getVerticalDatumLabel } from '@/domain/geodesy/geoidCatalogue';
import type { PositionSample } from '@/domain/position/types';

import type { Formatters } from './formatters';

/** Marks an accuracy that was estimated, and not reported by the instrument. */
const ESTIMATE_PREFIX = '≈';

/** Returns an empty string unless one of `vertices` has an estimated accuracy. */
export function getEstimatePrefix(vertices: Pick<Vertex, 'measurement'>[]): string {
  return vertices.some((vertex) => vertex.measurement?.isAccuracyEstimated) ? ESTIMATE_PREFIX : '';
}

export function formatSampleAccuracy(formatters: Formatters, sample: PositionSample): string {
  const prefix = sample.isAccuracyEstimated ? ESTIMATE_PREFIX : '';
  return prefix + formatters.formatAccuracy(sample.horizontalAccuracyM);
}

/** Returns the short label that follows a Z, such as `IGN69`. */
export function describeHeightReference(t: TFunction, heightReference: string): string {
  return heightReference === ELLIPSOID_HEIGHT_REFERENCE
    ? t('position.axes.ellipsoidal')
    : getVerticalDatumLabel(heightReference);
}
