import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import sortBy from 'lodash/sortBy';
import { PermissionsAndroid, Platform } from 'react-native';

import type { BackgroundLocation } from '@/platform/backgroundLocation';
import type { PhoneLocation } from '@/platform/location';

import { convertLocation, WATCH_OPTIONS } from './createNativeLocation';

const TASK_NAME = 'track-log';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

let listener: ((locations: PhoneLocation[]) => void) | null = null;

async function stopUpdates(): Promise<void> {
  listener = null;
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

// The system can launch the bundle without any view, so the task is defined at module scope.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (!listener) {
      // The registration outlived a kill. Only the user resumes a track.
      await stopUpdates();
    } else if (!error) {
      // Unlike the foreground watch, the iOS task exports CLLocation.ellipsoidalAltitude.
      const locations = data.locations.flatMap(
        (location) => convertLocation(location, 'ellipsoid') ?? [],
      );
      listener(sortBy(locations, 'timeMs'));
    }
  },
);

/** After a refusal, the service still runs and Android hides its notification. */
async function requestNotificationPermission(): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION
  ) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

export const nativeBackgroundLocation: BackgroundLocation = {
  async startUpdates({ title, body }, onLocations) {
    await requestNotificationPermission();
    listener = onLocations;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...WATCH_OPTIONS,
      // The native default is true, whatever the documentation says, and iOS never resumes.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
  },
  stopUpdates,
};
