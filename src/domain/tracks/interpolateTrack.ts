import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Coordinate } from '@/domain/geometry/types';

import type { TrackPoint } from './types';

export type TimedPoint = Pick<TrackPoint, 'longitudeDeg' | 'latitudeDeg' | 'startsSegment'> & {
  timeMs: number;
};

/** `points` are in time order. Returns `null` for a time outside the track, or in one of its gaps. */
export function interpolateTrack(points: TimedPoint[], timeMs: number): Coordinate | null {
  const endIndex = sortedIndexBy<{ timeMs: number }>(points, { timeMs }, 'timeMs');
  const end = points[endIndex];
  const start = points[endIndex - 1];
  if (end?.timeMs === timeMs) {
    return [end.longitudeDeg, end.latitudeDeg];
  }
  if (!start || !end || end.startsSegment) {
    return null;
  }
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return [
    start.longitudeDeg + (end.longitudeDeg - start.longitudeDeg) * fraction,
    start.latitudeDeg + (end.latitudeDeg - start.latitudeDeg) * fraction,
  ];
}
