import type { Bounds, Coordinate } from '@/domain/geometry/types';

import type { AffineTransform } from './types';

export function applyAffine([a, b, c, d, e, f]: AffineTransform, [x, y]: Coordinate): Coordinate {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** The result is not finite when the transform collapses the plane. */
export function invertAffine([a, b, c, d, e, f]: AffineTransform): AffineTransform {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function isInvertible(transform: AffineTransform): boolean {
  return invertAffine(transform).every(Number.isFinite);
}

/** Converts a transform whose origin is the centre of the first pixel. */
export function moveOriginToCorner([a, b, c, d, e, f]: AffineTransform): AffineTransform {
  return [a, b, c, d, e - (a + c) / 2, f - (b + d) / 2];
}

export function listCorners([minX, minY, maxX, maxY]: Bounds): Coordinate[] {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

/** Approximates `project` over a rectangle. `maxError` is in the units of its result. */
export function fitAffine(
  project: (coordinate: Coordinate) => Coordinate,
  bounds: Bounds,
): { transform: AffineTransform; maxError: number } {
  const [minX, minY, maxX, maxY] = bounds;
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  const center = project([centerX, centerY]);
  const left = project([minX, centerY]);
  const right = project([maxX, centerY]);
  const top = project([centerX, minY]);
  const bottom = project([centerX, maxY]);
  const a = (right[0] - left[0]) / (maxX - minX);
  const b = (right[1] - left[1]) / (maxX - minX);
  const c = (bottom[0] - top[0]) / (maxY - minY);
  const d = (bottom[1] - top[1]) / (maxY - minY);
  const e = center[0] - a * centerX - c * centerY;
  const f = center[1] - b * centerX - d * centerY;
  const transform: AffineTransform = [a, b, c, d, e, f];
  // Mercator's error is symmetric about the equator, and may vanish at the centre and the corners.
  const probes = listCorners(bounds).flatMap(([x, y]): Coordinate[] => [
    [x, y],
    [(x + centerX) / 2, (y + centerY) / 2],
  ]);
  const errors = probes.map((probe) => {
    const exact = project(probe);
    const fitted = applyAffine(transform, probe);
    return Math.hypot(exact[0] - fitted[0], exact[1] - fitted[1]);
  });
  return { transform, maxError: Math.max(...errors) };
}
