import { getCrsTransform } from './transform';

const FEET_CRS_CODE =
  '+proj=lcc +lat_0=40 +lon_0=-74 +lat_1=41 +lat_2=40.5 +x_0=300000 +ellps=GRS80 +units=ft';

// Computed with PROJ 9.1.1.
describe.each([
  ['far from the central meridian', 'EPSG:2154', -4.8, 48.4, 123608.948344, 6839569.968806],
  ['in the southern hemisphere', 'EPSG:3163', 166.45, -22.27, 446378.712502, 214678.538668],
  ['in feet', FEET_CRS_CODE, -73.9, 40.7, 1011979.895104, 255037.396178],
])('%s', (_description, crsCode, longitudeDeg, latitudeDeg, x, y) => {
  test('projects to within 5 micrometres', () => {
    expect(getCrsTransform(crsCode).fromWgs84([longitudeDeg, latitudeDeg])).toEqual([
      expect.closeTo(x, 5),
      expect.closeTo(y, 5),
    ]);
  });

  test('unprojects to within 5 micrometres', () => {
    expect(getCrsTransform(crsCode).toWgs84([x, y])).toEqual([
      expect.closeTo(longitudeDeg, 10),
      expect.closeTo(latitudeDeg, 10),
    ]);
  });
});

test('gives no coordinate for a latitude beyond the pole', () => {
  expect(getCrsTransform('EPSG:2154').fromWgs84([3, 91])).toEqual([NaN, NaN]);
});
