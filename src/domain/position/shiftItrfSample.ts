import { transformItrfToEtrf } from '@/domain/geodesy/referenceFrames';

import type { PositionSample } from './types';

/** Converts a sample from ITRF at `epochMs` to ETRF2000. Outside Europe it is unchanged. */
export function shiftItrfSample(sample: PositionSample, epochMs: number): PositionSample {
  const { longitudeDeg, latitudeDeg, ellipsoidalHeightM } = sample;
  const shifted = transformItrfToEtrf(
    [longitudeDeg, latitudeDeg, ellipsoidalHeightM ?? 0],
    epochMs,
  );
  return {
    ...sample,
    longitudeDeg: shifted[0],
    latitudeDeg: shifted[1],
    ellipsoidalHeightM: ellipsoidalHeightM === null ? null : (shifted[2] ?? null),
  };
}
