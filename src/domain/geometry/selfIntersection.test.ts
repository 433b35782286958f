import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import chunk from 'lodash/chunk';

import { closeRing } from './coordinates';
import { findSelfIntersection } from './selfIntersection';
import type { Coordinate } from './types';

/** Each ring is a flat list of X and Y values, without its closing vertex. */
function buildPolygon(...rings: number[][]) {
  const coordinates = rings.map((ring) => closeRing(chunk(ring, 2) as Coordinate[]));
  return { type: 'Polygon' as const, coordinates };
}

const SQUARE = [0, 0, 4, 0, 4, 4, 0, 4];

test('finds where two sides cross', () => {
  expect(findSelfIntersection(buildPolygon([0, 0, 4, 4, 4, 0, 0, 4]))).toEqual([2, 2]);
});

test('accepts a vertex that is repeated', () => {
  expect(findSelfIntersection(buildPolygon([0, 0, 4, 0, 4, 0, 4, 4, 0, 4]))).toBeNull();
});

test('accepts a hole that touches the outline at one point', () => {
  expect(findSelfIntersection(buildPolygon(SQUARE, [0, 2, 2, 1, 2, 3]))).toBeNull();
});

test('finds a hole that crosses the outline', () => {
  expect(findSelfIntersection(buildPolygon(SQUARE, [-1, 2, 2, 1, 2, 3]))).not.toBeNull();
});

test('agrees with Turf on random rings', () => {
  const ringArbitrary = fc
    .uniqueArray(fc.noBias(fc.integer({ min: 0, max: 100_000 })), { minLength: 6, maxLength: 14 })
    .filter((values) => values.length % 2 === 0);
  fc.assert(
    fc.property(ringArbitrary, (ring) => {
      const polygon = buildPolygon(ring);

      expect(findSelfIntersection(polygon) !== null).toBe(kinks(polygon).features.length > 0);
    }),
    { seed: 2154, numRuns: 500 },
  );
});
