import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { estimateDistanceM } from '@/domain/geometry/groundDistance';
import type { Coordinate } from '@/domain/geometry/types';
import { usePositionState } from '@/hooks/position/usePosition';

/** Ordering the list again at every sample would move its rows under the thumb. */
const MIN_MOVE_M = 5;

/** Returns the position to measure distances from. It changes only after a walk of a few metres. */
export function useSortOrigin(isEnabled: boolean): Coordinate | null {
  const [origin, setOrigin] = useState<Coordinate | null>(null);
  const nextOrigin = usePositionState(({ position }) => {
    if (!isEnabled || !position) {
      return null;
    }
    return origin && estimateDistanceM(origin, position.coordinate) < MIN_MOVE_M
      ? origin
      : position.coordinate;
  });
  if (!isEqual(nextOrigin, origin)) {
    setOrigin(nextOrigin);
  }
  return nextOrigin;
}
