import type { Coordinate } from './types';

/**
 * The shoelace formula. The result is positive for a counter-clockwise ring. Coordinates are taken
 * relative to the first vertex, so that their products keep their precision.
 */
export function computeSignedArea(ring: Coordinate[]): number {
  const origin = ring[0];
  if (!origin) return 0;
  let doubleArea = 0;
  let previousX = 0;
  let previousY = 0;
  for (const coordinate of ring) {
    const x = coordinate[0] - origin[0];
    const y = coordinate[1] - origin[1];
    doubleArea += previousX * y - x * previousY;
    previousX = x;
    previousY = y;
  }
  return doubleArea / 2;
}
