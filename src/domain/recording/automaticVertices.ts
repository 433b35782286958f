import type { Vertex } from '@/domain/features/types';
import { computeGridVector } from '@/domain/geometry/measures';
import { EPOCH_JITTER_MS, type GroundPosition } from '@/domain/position/types';

export type AutomaticInterval =
  { type: 'distance'; distanceM: number } | { type: 'time'; seconds: number };

export function isAutomaticVertexDue(
  interval: AutomaticInterval,
  lastVertex: Vertex | null,
  position: GroundPosition,
  crsCode: string,
): boolean {
  if (!position.validation.isAccepted) {
    return false;
  }
  if (!lastVertex) {
    return true;
  }
  if (interval.type === 'distance') {
    const { distanceM } = computeGridVector(lastVertex.coordinate, position.coordinate, crsCode);
    return distanceM >= interval.distanceM;
  }
  const lastTimeMs = lastVertex.measurement ? Date.parse(lastVertex.measurement.measuredAt) : 0;
  // The absolute value covers a switch to a source whose clock is behind.
  const elapsedMs = Math.abs(position.sample.timeMs - lastTimeMs);
  return elapsedMs + EPOCH_JITTER_MS >= interval.seconds * 1000;
}
