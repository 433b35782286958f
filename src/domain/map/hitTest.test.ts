import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';

import { pickHitFeatureIds } from './hitTest';

const UNIT_CIRCLE_BOUNDS: Bounds = [-1, -1, 1, 1];
const HORIZONTAL_LINE: Geometry = {
  type: 'LineString',
  coordinates: [
    [-9, 0.1],
    [9, 0.1],
  ],
};

function createPoint(x: number, y: number): Geometry {
  return { type: 'Point', coordinates: [x, y] };
}

function createDiamond(radius: number): Coordinate[] {
  return [
    [radius, 0],
    [0, radius],
    [-radius, 0],
    [0, -radius],
    [radius, 0],
  ];
}

function pickIndexes(...geometries: Geometry[]): number[] {
  return pickHitFeatureIds(
    geometries.map((geometry, id) => ({ id, geometry })),
    UNIT_CIRCLE_BOUNDS,
  );
}

test('lists the nearest point first', () => {
  expect(pickIndexes(createPoint(0.8, 0), createPoint(0, 0.2))).toEqual([1, 0]);
});

test('misses a point in the corner of the bounds, outside the circle', () => {
  expect(pickIndexes(createPoint(0.9, 0.9))).toEqual([]);
});

test('hits a line between its vertices', () => {
  expect(pickIndexes(HORIZONTAL_LINE)).toEqual([0]);
});

test('prefers a point to the line under it', () => {
  expect(pickIndexes(HORIZONTAL_LINE, createPoint(0.5, 0.1))).toEqual([1]);
});

test('hits the inside of a surface', () => {
  expect(pickIndexes({ type: 'Polygon', coordinates: [createDiamond(9)] })).toEqual([0]);
});

test('misses the hole of a surface', () => {
  expect(
    pickIndexes({ type: 'Polygon', coordinates: [createDiamond(9), createDiamond(4)] }),
  ).toEqual([]);
});
