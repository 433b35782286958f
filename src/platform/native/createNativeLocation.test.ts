import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createNativeLocation } from './createNativeLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDS = {
  latitude: 47,
  longitude: 2,
  altitude: 150,
  accuracy: 4,
  altitudeAccuracy: 6,
  heading: 0,
  speed: 0,
};

async function watchOneLocation(changes: Partial<Location.LocationObjectCoords> = {}) {
  const handleLocation = jest.fn();
  await createNativeLocation().watchLocation(handleLocation, jest.fn());
  jest
    .mocked(Location.watchPositionAsync)
    .mock.lastCall?.[1]({ timestamp: 1000, coords: { ...COORDS, ...changes } });
  return handleLocation.mock.lastCall?.[0];
}

test('watches without a distance filter, so that a stationary operator gets samples', async () => {
  await watchOneLocation();

  expect(jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
    distanceInterval: 0,
    timeInterval: 1000,
  });
});

test('states the altitude reference of the operating system', async () => {
  expect(await watchOneLocation()).toMatchObject({
    altitudeM: 150,
    altitudeReference: Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid',
  });
});

test('reports an absent altitude as null, not 0', async () => {
  expect(await watchOneLocation({ altitude: 0, altitudeAccuracy: 0 })).toMatchObject({
    altitudeM: null,
    verticalAccuracyM: null,
  });
});

test.each([0, -1])('skips a location whose accuracy is %i', async (accuracy) => {
  expect(await watchOneLocation({ accuracy })).toBeUndefined();
});

test.each([
  ['granted', { granted: true, android: { accuracy: 'fine' } }, true],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }, true],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }, true],
  ['undetermined', { granted: false, status: 'undetermined' }, true],
  ['denied', { granted: false, status: 'denied' }, true],
  ['servicesOff', { granted: false, status: 'denied' }, false],
])('access is %s for the permission %j', async (expectedAccess, permission, areServicesEnabled) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(permission as Location.LocationPermissionResponse);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled);

  expect(await createNativeLocation().getAccess()).toBe(expectedAccess);
});
