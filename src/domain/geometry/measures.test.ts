import { getCrsTransform } from '@/domain/geodesy/transform';

import { closeRing } from './coordinates';
import { computeAreaM2, computeGridVector, computeLengthM, computeTotalAreaM2 } from './measures';
import type { Coordinate } from './types';

// GeographicLib puts these two positions 20 m apart, on a true azimuth of 0°.
const STATION: Coordinate = [-2.351358797, 48.070282367];
const TARGET: Coordinate = [-2.351358797, 48.07046223655];

function buildLambertSquare(halfSideM: number): Coordinate[] {
  const corners: Coordinate[] = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  const { toWgs84 } = getCrsTransform('EPSG:2154');
  return closeRing(
    corners.map(([x, y]) => toWgs84([652_000 + x * halfSideM, 6_862_000 + y * halfSideM])),
  );
}

test('the area of a surface excludes its holes', () => {
  const coordinates = [buildLambertSquare(10), buildLambertSquare(2)];

  expect(computeAreaM2({ type: 'Polygon', coordinates }, 'EPSG:2154')).toBeCloseTo(400 - 16, 4);
});

test('a surface that crosses itself leaves the total area unknown', () => {
  const crossedRing = closeRing([
    [3, 46],
    [3.002, 46.001],
    [3.001, 46],
    [3, 46.001],
  ]);
  const features = [buildLambertSquare(10), crossedRing].map((ring) => ({
    geometry: { type: 'Polygon' as const, coordinates: [ring] },
  }));

  expect(computeTotalAreaM2(features, 'EPSG:2154')).toBeNull();
});

test('a WGS84 project measures a length in metres', () => {
  expect(
    computeLengthM({ type: 'LineString', coordinates: [STATION, TARGET] }, 'EPSG:4326'),
  ).toBeCloseTo(20, 4);
});

test('a WGS84 project measures a length across the antimeridian', () => {
  const coordinates: Coordinate[] = [
    [179.9995, -16.8],
    [-179.9995, -16.7998],
  ];

  // From PROJ's geod.
  expect(computeLengthM({ type: 'LineString', coordinates }, 'EPSG:4326')).toBeCloseTo(108.8718, 3);
});

test('a grid bearing is the true azimuth less the convergence', () => {
  expect(computeGridVector(STATION, TARGET, 'EPSG:2154').bearingDeg).toBeCloseTo(3.8829875, 5);
});
