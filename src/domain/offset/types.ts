import type { Vertex } from '@/domain/features/types';
import type { GeoidGrid } from '@/domain/geodesy/types';

export const OFFSET_METHODS = ['single', 'double'] as const;

export type OffsetMethod = (typeof OFFSET_METHODS)[number];

/** As seen from the first station, facing the second. */
export const BASELINE_SIDES = ['left', 'right'] as const;

export type BaselineSide = (typeof BASELINE_SIDES)[number];

/** A value that was not measured is `null`. */
export interface ShotValues {
  horizontalDistanceM: number | null;
  azimuthDeg: number | null;
  /** Positive upwards. */
  inclinationDeg: number | null;
  isLowQuality: boolean;
}

export interface Shot extends ShotValues {
  /** False for a magnetic azimuth, to which the declination is added. */
  isAzimuthTrue: boolean;
  instrumentHeightM: number | null;
  /** `null` for typed values. */
  instrumentName: string | null;
}

export interface Observation {
  station: Vertex;
  shot: Shot;
  declinationDeg: number;
  geoid: GeoidGrid | null;
}

export type OffsetProblem =
  'missingRange' | 'missingAzimuth' | 'nearParallel' | 'behindStation' | 'distancesDoNotMeet';

export interface OffsetSolution {
  vertex: Vertex;
  /** For each ray of a double offset, the measured distance minus the solved one. */
  misclosuresM: (number | null)[];
}

export type OffsetResult =
  { solution: OffsetSolution; problem?: never } | { solution?: never; problem: OffsetProblem };
