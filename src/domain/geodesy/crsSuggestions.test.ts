import type { Coordinate } from '@/domain/geometry/types';

import {
  checkBoundsInCrs,
  suggestCrsForBounds,
  suggestCrsForPosition,
  suggestGeoid,
} from './crsSuggestions';

test('suggests Lambert 93, the nearest conic zone and the UTM zone in Lyon', () => {
  expect(suggestCrsForPosition([4.84, 45.76])).toEqual(['EPSG:2154', 'EPSG:3946', 'EPSG:32631']);
});

test.each([
  [652_000, 6_862_000, 'EPSG:2154'],
  [1_842_000, 5_175_000, 'EPSG:3946'],
  [601_000, 2_428_000, 'EPSG:27572'],
  [2.35, 48.85, 'EPSG:4326'],
])('suggests for a file near X %d, Y %d the CRS %s', (x, y, expectedCode) => {
  expect(suggestCrsForBounds([x, y, x + 1, y + 1])[0]).toBe(expectedCode);
});

test('detects Lambert 93 coordinates whose X and Y are exchanged', () => {
  expect(checkBoundsInCrs([6_862_000, 652_000, 6_862_100, 652_100], 'EPSG:2154')).toBe('swapped');
});

test('detects a latitude before the longitude from the area of the project CRS', () => {
  expect(
    checkBoundsInCrs([48.8, 2.3, 48.9, 2.4], 'EPSG:4326', { projectCrsCode: 'EPSG:2154' }),
  ).toBe('swapped');
});

test.each<[string, Coordinate | null, string]>([
  ['EPSG:2154', null, 'RAF20'],
  ['EPSG:2154', [8.74, 41.93], 'RAC23'],
  ['EPSG:5490', [-61.27, 15.93], 'RAMG2016'],
  ['EPSG:2975', [2.35, 48.85], 'RAR07'],
  ['EPSG:32618', [-74, 40.7], 'EGM96'],
])('the default geoid of %s at %j is %s', (crsCode, position, expectedId) => {
  expect(suggestGeoid(crsCode, position)).toBe(expectedId);
});
