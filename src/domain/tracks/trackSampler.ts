import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { computeGroundHeight } from '@/domain/geodesy/heights';
import type { Coordinate } from '@/domain/geometry/types';
import { EPOCH_JITTER_MS, type PositionSample, type PositionSource } from '@/domain/position/types';

import type { TrackPoint, TrackSettings, TrackTotals } from './types';

/** The time without a usable sample that ends a segment, unless the time interval is longer. */
const GAP_TIMEOUT_MS = 10_000;

export interface TrackSampler {
  /** Returns the point to log, or `null`. Its cost does not depend on the length of the track. */
  addSample(sample: PositionSample, source: PositionSource): TrackPoint | null;
  getTotals(): TrackTotals;
}

function getCoordinate(sample: PositionSample): Coordinate {
  return [sample.longitudeDeg, sample.latitudeDeg];
}

/** Continues from the totals of `track`, in a new segment. */
export function createTrackSampler(track: TrackSettings & TrackTotals): TrackSampler {
  const intervalMs = (track.intervalSec ?? 0) * 1000;
  const gapTimeoutMs = Math.max(GAP_TIMEOUT_MS, intervalMs);
  let { pointCount, lengthM, durationMs } = track;
  let lastUsable: { timeMs: number; sourceId: string } | null = null;
  let lastLogged: PositionSample | null = null;

  function isAfterGap(timeMs: number, sourceId: string): boolean {
    if (lastUsable?.sourceId !== sourceId) {
      return true;
    }
    return timeMs < lastUsable.timeMs || timeMs - lastUsable.timeMs > gapTimeoutMs;
  }

  /** Returns false, and changes nothing, until the interval is reached. */
  function extendSegment(previous: PositionSample, sample: PositionSample): boolean {
    const elapsedMs = sample.timeMs - previous.timeMs;
    const { distanceM } = solveGeodesicInverse(getCoordinate(previous), getCoordinate(sample));
    const isDue =
      track.intervalM === null
        ? elapsedMs >= intervalMs - EPOCH_JITTER_MS
        : distanceM >= track.intervalM;
    if (isDue) {
      lengthM += distanceM;
      durationMs += elapsedMs;
    }
    return isDue;
  }

  return {
    getTotals: () => ({ pointCount, lengthM, durationMs }),
    addSample(sample, source) {
      const { timeMs, horizontalAccuracyM: accuracyM } = sample;
      if (
        accuracyM === null ||
        accuracyM > track.accuracyThresholdM ||
        timeMs === lastUsable?.timeMs
      ) {
        return null;
      }
      const previous = isAfterGap(timeMs, source.id) ? null : lastLogged;
      lastUsable = { timeMs, sourceId: source.id };
      if (previous && !extendSegment(previous, sample)) {
        return null;
      }
      lastLogged = sample;
      pointCount += 1;
      const ground = computeGroundHeight(
        getCoordinate(sample),
        sample.ellipsoidalHeightM,
        source.antennaHeightM,
        null,
      );
      return {
        pointIndex: pointCount - 1,
        startsSegment: previous === null,
        longitudeDeg: sample.longitudeDeg,
        latitudeDeg: sample.latitudeDeg,
        ellipsoidalHeightM: ground.ellipsoidalHeightM,
        accuracyM,
        isAccuracyEstimated: sample.isAccuracyEstimated,
        fixType: sample.fixType,
        measuredAt: new Date(timeMs).toISOString(),
      };
    },
  };
}
