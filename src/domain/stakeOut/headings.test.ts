import type { Coordinate } from '@/domain/geometry/types';
import { buildGroundPosition, convertFromGridOffset, LAMBERT_93 } from '@tests/support/lambertGrid';

import {
  convertMagneticToGridDeg,
  convertTrueToGridDeg,
  updateWalkingDirection,
  type WalkingDirection,
} from './headings';

test('in Brest, true north is 5.43° east of Lambert 93 north', () => {
  // The convergence is n × (λ − 3°), with IGN's n = 0.7256077650.
  expect(convertTrueToGridDeg(0, [-4.486, 48.39], LAMBERT_93)).toBeCloseTo(5.432, 3);
});

test('a compass heading is corrected for both declination and convergence', () => {
  // At 80° N 0° E, WMM2025 gives 1.28° for 2025.0, and UTM 31N converges by −2.95°.
  expect(convertMagneticToGridDeg(10, [0, 80], 'EPSG:32631', Date.UTC(2025, 0, 1))).toBeCloseTo(
    14.23,
    1,
  );
});

function computeWalkingDirection(...coordinates: Coordinate[]): WalkingDirection | null {
  return coordinates
    .map((coordinate) => buildGroundPosition(coordinate))
    .reduce<WalkingDirection | null>(updateWalkingDirection, null);
}

test('the walking direction holds while the user stands', () => {
  const direction = computeWalkingDirection(
    convertFromGridOffset(0, 0),
    convertFromGridOffset(1, 0),
    convertFromGridOffset(1, 0.05),
  );

  expect(direction?.azimuthDeg).toBeCloseTo(90, 2);
});
