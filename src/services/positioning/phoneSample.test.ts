import { createTestContext } from '@tests/support/createTestContext';

import type { PhoneLocation } from '@/platform/location';
import { loadGeoid } from '@/services/geodesy/loadGeoid';

import { toPhoneSample } from './phoneSample';

const LOCATION: PhoneLocation = {
  timeMs: 0,
  longitudeDeg: 0,
  latitudeDeg: 0,
  altitudeM: 100,
  altitudeReference: 'seaLevel',
  horizontalAccuracyM: 4,
  verticalAccuracyM: 6,
  courseDeg: null,
  isMocked: false,
};

test('adds the EGM96 undulation, 17.16 m at 0° 0°, to an altitude above sea level', async () => {
  const egm96 = await loadGeoid(await createTestContext(), 'EGM96');

  expect(toPhoneSample(LOCATION, egm96).ellipsoidalHeightM).toBeCloseTo(117.16, 2);
});

test('gives no height for an altitude above sea level without the grid', () => {
  expect(toPhoneSample(LOCATION, null).ellipsoidalHeightM).toBeNull();
});
