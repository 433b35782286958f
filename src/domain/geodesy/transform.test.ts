import { getCrsTransform } from './transform';

// Computed with PROJ 9.9.
describe.each([
  ['EPSG:2154', 3.977223038, 43.175571455, 779511.2882, 6231196.41168],
  ['EPSG:27572', 3.589646681, 44.681350421, 699399.1525, 1965292.02691],
])('%s', (crsCode, longitudeDeg, latitudeDeg, x, y) => {
  test('projects a position and keeps its Z', () => {
    expect(getCrsTransform(crsCode).fromWgs84([longitudeDeg, latitudeDeg, 12])).toEqual([
      expect.closeTo(x, 3),
      expect.closeTo(y, 3),
      12,
    ]);
  });

  test('unprojects a point without adding a Z', () => {
    expect(getCrsTransform(crsCode).toWgs84([x, y])).toEqual([
      expect.closeTo(longitudeDeg, 8),
      expect.closeTo(latitudeDeg, 8),
    ]);
  });
});
