import type { Coordinate } from '@/domain/geometry/types';
import { usePositionState } from '@/hooks/position/usePosition';

/** Returns `null` while the position is unavailable or stale. */
export function useLivePosition(): Coordinate | null {
  return usePositionState(({ problem, position }) =>
    problem ? null : (position?.coordinate ?? null),
  );
}
