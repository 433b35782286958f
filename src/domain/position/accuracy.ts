import { FIX_TYPES, type FixType, type PositionSample } from './types';

/** Metres per unit of HDOP. These are estimates, so the result is marked as estimated. */
const RANGE_ERROR_M: Record<Exclude<FixType, 'none'>, number> = {
  autonomous: 4.7,
  dgnss: 1.5,
  rtkFloat: 0.7,
  rtkFixed: 0.05,
};

/** Receivers send 0 for an accuracy or a dilution of precision that they have not computed. */
export function keepPositive(value: number | null | undefined): number | null {
  return typeof value === 'number' && value > 0 ? value : null;
}

/** Prefers the accuracy that the receiver reports to an estimate from `hdop`. */
export function resolveHorizontalAccuracy(
  reportedAccuracyM: number | null,
  hdop: number | null,
  fixType: Exclude<FixType, 'none'>,
): Pick<PositionSample, 'horizontalAccuracyM' | 'isAccuracyEstimated'> {
  if (reportedAccuracyM === null && hdop !== null) {
    return { horizontalAccuracyM: hdop * RANGE_ERROR_M[fixType], isAccuracyEstimated: true };
  }
  return { horizontalAccuracyM: reportedAccuracyM, isAccuracyEstimated: false };
}

export function findWorstFixType(items: { fixType: FixType }[]): FixType | null {
  return FIX_TYPES.find((fixType) => items.some((item) => item.fixType === fixType)) ?? null;
}
