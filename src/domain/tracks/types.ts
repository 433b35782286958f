import type { FixType } from '@/domain/position/types';

/** On the map and in exports. */
export const TRACK_COLOR = '#B5179E';

/** Exactly one of the two intervals is set. */
export interface TrackSettings {
  intervalSec: number | null;
  intervalM: number | null;
  /** A sample with a worse or unknown horizontal accuracy is not logged. */
  accuracyThresholdM: number;
}

export const DEFAULT_TRACK_SETTINGS: TrackSettings = {
  intervalSec: 5,
  intervalM: null,
  accuracyThresholdM: 20,
};

export interface TrackTotals {
  pointCount: number;
  /** On the ellipsoid, without the gaps. */
  lengthM: number;
  /** Without the gaps. */
  durationMs: number;
}

export interface Track extends TrackSettings, TrackTotals {
  id: string;
  projectId: string;
  name: string;
  visible: boolean;
  startedAt: string;
  /** `null` while the track runs, and after a kill until the user resumes or ends it. */
  endedAt: string | null;
}

export interface TrackPoint {
  pointIndex: number;
  /** True for the first point of a track, and for the first point after a gap. */
  startsSegment: boolean;
  longitudeDeg: number;
  latitudeDeg: number;
  /** Height of the ground. Z is computed on export, so it follows the geoid of the project. */
  ellipsoidalHeightM: number | null;
  accuracyM: number;
  isAccuracyEstimated: boolean;
  fixType: FixType;
  measuredAt: string;
}
