import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import type { Bounds } from '@/domain/geometry/types';

import { countChildTiles, listTiles, planPyramid } from './tileGrid';
import type { RasterPlacement } from './types';

const ORTHOPHOTO: RasterPlacement = {
  widthPx: 5000,
  heightPx: 5000,
  pixelToCrs: [0.2, 0, 0, -0.2, 842_000, 6_520_500],
  crsCode: 'EPSG:2154',
};

// GDAL chooses zoom 19 for this image with tiles of 256 pixels.
test('plans zoom 18 for a French orthophoto of 20 cm pixels', () => {
  expect(planPyramid(ORTHOPHOTO, 0).maxZoom).toBe(18);
});

test('plans one zoom less for each reduction level', () => {
  expect(planPyramid(ORTHOPHOTO, 2).maxZoom).toBe(16);
});

test('refuses projected coordinates that are read as degrees', () => {
  expect(() => planPyramid({ ...ORTHOPHOTO, crsCode: 'EPSG:4326' }, 0)).toThrow(
    'outside the domain',
  );
});

test('lists the four tiles of the world at zoom 1 once each', () => {
  expect(listTiles([-180, -85.06, 180, 85.06], 1)).toHaveLength(4);
});

test('counts every tile of a zoom as the child of one parent', () => {
  const angleDeg = fc.double({ min: -80, max: 80, noNaN: true });
  const property = fc.property(angleDeg, angleDeg, fc.nat(10), (west, south, zoom) => {
    const bounds: Bounds = [west, south, west + 2, south + 1];

    const childCount = sumBy(listTiles(bounds, zoom), (parent) => countChildTiles(bounds, parent));

    expect(childCount).toBe(listTiles(bounds, zoom + 1).length);
  });
  fc.assert(property, { seed: 1 });
});
