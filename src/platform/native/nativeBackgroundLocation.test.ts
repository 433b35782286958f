import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { PhoneLocation } from '@/platform/location';

import { nativeBackgroundLocation } from './nativeBackgroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [taskName = '', runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0] ?? [];

async function deliverLocations(timestamps: number[]): Promise<void> {
  const coords = { longitude: 3, latitude: 46.5, accuracy: 4, altitude: 250, altitudeAccuracy: 6 };
  const data = { locations: timestamps.map((timestamp) => ({ timestamp, coords })) };
  await runTask?.({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

async function collectLocations(timestamps: number[]): Promise<PhoneLocation[]> {
  const locations: PhoneLocation[] = [];
  await nativeBackgroundLocation.startUpdates({ title: 'Title', body: 'Body' }, (batch) =>
    locations.push(...batch),
  );
  await deliverLocations(timestamps);
  await nativeBackgroundLocation.stopUpdates();
  return locations;
}

test('the altitudes of the task are ellipsoidal', async () => {
  expect(await collectLocations([1000])).toMatchObject([
    { altitudeM: 250, altitudeReference: 'ellipsoid' },
  ]);
});

test('a batch is reported in time order', async () => {
  expect(await collectLocations([2000, 1000])).toMatchObject([{ timeMs: 1000 }, { timeMs: 2000 }]);
});

test('a task that outlived a kill unregisters itself', async () => {
  jest.mocked(Location.stopLocationUpdatesAsync).mockClear();

  await deliverLocations([1000]);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
