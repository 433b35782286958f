import type { PositionSample } from '@/domain/position/types';
import type { Formatters } from '@/i18n/formatters';

/** Marks an accuracy that was estimated from HDOP with "≈". */
export function formatSampleAccuracy(formatters: Formatters, sample: PositionSample): string {
  const prefix = sample.isAccuracyEstimated ? '≈' : '';
  return prefix + formatters.formatAccuracy(sample.horizontalAccuracyM);
}
