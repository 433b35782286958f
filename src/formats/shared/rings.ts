import type { Coordinate } from '@/domain/geometry/types';

/** The shoelace formula. The result is positive for a counter-clockwise ring. */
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

/** Gives the outer ring the winding that a format requires, and the holes the opposite one. */
export function orientRings(
  rings: Coordinate[][],
  outerWinding: 'clockwise' | 'counterClockwise',
): Coordinate[][] {
  return rings.map((ring, ringIndex) => {
    const mustBeClockwise = (ringIndex === 0) === (outerWinding === 'clockwise');
    const isClockwise = computeSignedArea(ring) < 0;
    return isClockwise === mustBeClockwise ? ring : ring.slice().reverse();
  });
}
