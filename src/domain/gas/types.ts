import type { Coordinate } from '@/domain/geometry/types';

export const GAS_UNITS = ['ppm', 'ppm·m', '% LEL', '% vol', '%'] as const;

export type GasUnit = (typeof GAS_UNITS)[number];

export interface GasScale {
  unit: GasUnit;
  /** In `unit`. */
  alarmThreshold: number;
}

/** Where a tracker writes its value: a field of the sentences that have this signature. */
export interface GasField {
  signature: string;
  index: number;
}

export interface GasReading {
  /** WGS84. */
  coordinate: Coordinate;
  value: number;
  timeMs: number | null;
  /** The time as a log wrote it, which is stored when `timeMs` is `null`. */
  timeText?: string;
}
