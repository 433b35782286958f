import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinate } from '@/domain/geometry/types';

import { createPointIndex } from './pointIndex';

const longitudeArbitrary = fc.integer({ min: -179e6, max: 179e6 }).map((value) => value / 1e6);
const latitudeArbitrary = fc.integer({ min: -85e6, max: 85e6 }).map((value) => value / 1e6);

test.each([
  [0.49, true],
  [0.51, false],
])('a search of 0.5 m for a point at %f m gives %s, anywhere', (distanceM, expectedResult) => {
  const property = fc.property(
    longitudeArbitrary,
    latitudeArbitrary,
    fc.integer({ min: 0, max: 359 }),
    (longitudeDeg, latitudeDeg, azimuthDeg) => {
      const index = createPointIndex<{ coordinate: Coordinate }>(0.5);
      index.insertItem({ coordinate: [longitudeDeg, latitudeDeg] });
      const end = Geodesic.WGS84.Direct(latitudeDeg, longitudeDeg, azimuthDeg, distanceM);

      const nearest = index.findNearest([Number(end.lon2), Number(end.lat2)]);

      expect(nearest !== null).toBe(expectedResult);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
