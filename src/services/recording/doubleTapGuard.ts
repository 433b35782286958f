import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface DoubleTapGuard {
  recordTap(coordinate: Coordinate): void;
  /** Returns true just after a tap that added a vertex within `toleranceM` of `coordinate`. */
  isDoubleTap(coordinate: Coordinate, toleranceM: number): boolean;
  clearTap(): void;
}

export function createDoubleTapGuard(): DoubleTapGuard {
  let lastTap: { timeMs: number; coordinate: Coordinate } | null = null;
  return {
    recordTap(coordinate) {
      lastTap = { timeMs: performance.now(), coordinate };
    },
    isDoubleTap: (coordinate, toleranceM) =>
      lastTap !== null &&
      performance.now() - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      solveGeodesicInverse(lastTap.coordinate, coordinate).distanceM <= toleranceM,
    clearTap() {
      lastTap = null;
    },
  };
}
