import type { Coordinate } from '@/domain/geometry/types';

import { type LineStation, listLineSegments, locateOnLine } from './lineStation';

function locatePoint(path: Coordinate[], point: Coordinate): LineStation | null {
  return locateOnLine(listLineSegments([path]), point);
}

const NORTH_THEN_EAST: Coordinate[] = [
  [0, 0, 100],
  [0, 10, 102],
  [20, 10],
];

test('an offset to the right of the line is positive', () => {
  expect(locatePoint(NORTH_THEN_EAST, [2, 4])).toMatchObject({ chainageM: 4, offsetM: 2 });
});

test('the chainage accumulates over the segments', () => {
  expect(locatePoint(NORTH_THEN_EAST, [15, 13])).toMatchObject({ chainageM: 25, offsetM: -3 });
});

test('the height is interpolated between two vertices', () => {
  expect(locatePoint(NORTH_THEN_EAST, [1, 5])?.footPoint).toEqual([0, 5, 101]);
});

test('a segment with a vertex that lacks Z gives no height', () => {
  expect(locatePoint(NORTH_THEN_EAST, [10, 11])?.footPoint).toEqual([10, 10]);
});

test('before the start, the chainage is negative and no height is extrapolated', () => {
  expect(locatePoint(NORTH_THEN_EAST, [-1, -5])).toEqual({
    chainageM: -5,
    offsetM: -1,
    isBeyondEnd: true,
    footPoint: [0, -5],
  });
});

test('outside a sharp right turn, the offset is the distance to the corner, on the left', () => {
  const hairpin: Coordinate[] = [
    [0, 0],
    [0, 10],
    [1, 0],
  ];

  expect(locatePoint(hairpin, [3, 14])).toMatchObject({
    chainageM: 10,
    offsetM: expect.closeTo(-5, 9),
  });
});

test('a ring is not extended at its first vertex', () => {
  const ring: Coordinate[] = [
    [0, 0],
    [0, 10],
    [10, 0],
    [0, 0],
  ];

  expect(locatePoint(ring, [-4, -3])).toMatchObject({ isBeyondEnd: false, offsetM: -5 });
});

test('a repeated vertex is ignored', () => {
  expect(
    locatePoint(
      [
        [0, 0],
        [0, 0],
        [0, 10],
      ],
      [1, 2],
    ),
  ).toMatchObject({ chainageM: 2, offsetM: 1 });
});
