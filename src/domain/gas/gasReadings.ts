import type { AttributeColumn, Attributes } from '@/domain/features/types';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Geometry } from '@/domain/geometry/types';
import { colors } from '@/theme/colors';

import type { GasReading, GasScale, GasUnit } from './types';

const MIN_SPACING_M = 1;

const INITIAL_THRESHOLDS: Record<GasUnit, number> = {
  ppm: 50,
  'ppm·m': 100,
  '% LEL': 10,
  '% vol': 0.5,
  '%': 50,
};

/** Each class starts at a fraction of the alarm threshold. */
export const GAS_CLASSES = [
  { minFraction: 0, color: colors.success },
  { minFraction: 0.1, color: colors.highlight },
  { minFraction: 0.5, color: colors.accent },
  { minFraction: 1, color: colors.danger },
] as const;

export const GAS_COLUMNS: AttributeColumn[] = [
  { name: 'value', type: 'real' },
  { name: 'unit', type: 'text' },
  { name: 'alarm', type: 'boolean' },
  { name: 'time', type: 'text' },
];

export function createGasScale(unit: GasUnit): GasScale {
  return { unit, alarmThreshold: INITIAL_THRESHOLDS[unit] };
}

export function isGasAlarm(value: number, scale: GasScale): boolean {
  return value >= scale.alarmThreshold;
}

export function createGasFeature(
  { coordinate, value, timeMs, timeText }: GasReading,
  scale: GasScale,
): { geometry: Geometry; attributes: Attributes; color: string } {
  const gasClass = GAS_CLASSES.findLast(
    ({ minFraction }) => value >= minFraction * scale.alarmThreshold,
  );
  return {
    geometry: { type: 'Point', coordinates: coordinate },
    color: (gasClass ?? GAS_CLASSES[0]).color,
    attributes: {
      value,
      unit: scale.unit,
      alarm: isGasAlarm(value, scale),
      time: timeMs === null ? timeText || null : new Date(timeMs).toISOString(),
    },
  };
}

/** Thins a continuous stream to one reading a metre, and never drops a peak. */
export function isGasReadingDue(previous: GasReading | undefined, reading: GasReading): boolean {
  return (
    !previous ||
    reading.value > previous.value ||
    solveGeodesicInverse(previous.coordinate, reading.coordinate).distanceM >= MIN_SPACING_M
  );
}
