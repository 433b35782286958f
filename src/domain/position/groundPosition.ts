import { computeGroundHeight } from '@/domain/geodesy/heights';
import type { GeoidGrid } from '@/domain/geodesy/types';
import type { ProjectSettings } from '@/domain/projects/types';

import type { GroundPosition, PositionSample, PositionSource, SampleValidation } from './types';

export type PrecisionFilter = Pick<ProjectSettings, 'precisionThresholdM' | 'requiresRtkFixed'>;

/** The one filter for points, vertices, offsets, detector readings and stake-out. */
export function validateSample(sample: PositionSample, filter: PrecisionFilter): SampleValidation {
  if (sample.horizontalAccuracyM === null) {
    return { isAccepted: false, reason: 'accuracyUnknown' };
  }
  if (sample.horizontalAccuracyM > filter.precisionThresholdM) {
    return { isAccepted: false, reason: 'accuracyAboveThreshold' };
  }
  if (filter.requiresRtkFixed && sample.fixType !== 'rtkFixed') {
    return { isAccepted: false, reason: 'rtkFixedRequired' };
  }
  return { isAccepted: true };
}

export function computeGroundPosition(
  sample: PositionSample,
  source: PositionSource,
  filter: PrecisionFilter,
  geoid: GeoidGrid | null,
): GroundPosition {
  return {
    ...computeGroundHeight(
      [sample.longitudeDeg, sample.latitudeDeg],
      sample.ellipsoidalHeightM,
      source.antennaHeightM,
      geoid,
    ),
    sample,
    antennaHeightM: source.antennaHeightM,
    sourceId: source.id,
    instrumentName: source.name,
    validation: validateSample(sample, filter),
  };
}
