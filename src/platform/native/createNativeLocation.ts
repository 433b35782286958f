import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { keepPositive } from '@/domain/position/accuracy';
import type { LocationAccess, PhoneGps, PhoneLocation } from '@/platform/location';

export const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // With a distance filter, an operator who stands still gets no samples to average.
  distanceInterval: 0,
  // Android would ask for network location, which GNSS does not need, and fail on a refusal.
  mayShowUserSettingsDialog: false,
};

/** Returns `null` for a location that the system marks as invalid. */
export function convertLocation(
  { coords, timestamp, mocked }: Location.LocationObject,
  altitudeReference: PhoneLocation['altitudeReference'],
): PhoneLocation | null {
  const horizontalAccuracyM = keepPositive(coords.accuracy);
  if (horizontalAccuracyM === null) {
    return null;
  }
  const verticalAccuracyM = keepPositive(coords.altitudeAccuracy);
  // Android sends 0 for an absent altitude, and a mock location may have no vertical accuracy.
  const hasAltitude =
    verticalAccuracyM !== null || (Platform.OS === 'android' && coords.altitude !== 0);
  const hasCourse = keepPositive(coords.speed) !== null && (coords.heading ?? -1) >= 0;
  return {
    timeMs: Math.round(timestamp),
    longitudeDeg: coords.longitude,
    latitudeDeg: coords.latitude,
    altitudeM: hasAltitude ? coords.altitude : null,
    altitudeReference,
    horizontalAccuracyM,
    verticalAccuracyM,
    courseDeg: hasCourse ? coords.heading : null,
    isMocked: mocked ?? false,
  };
}

function convertForegroundLocation(location: Location.LocationObject): PhoneLocation | null {
  // On iOS, expo-location exports CLLocation.altitude, which is above sea level.
  return convertLocation(location, Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid');
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesOff';
  }
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export function createNativeLocation(): PhoneGps {
  return {
    getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
    async getLastKnownLocation() {
      const location = await Location.getLastKnownPositionAsync();
      return location && convertForegroundLocation(location);
    },
    async watchLocation(onLocation, onError) {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        (nativeLocation) => {
          const location = convertForegroundLocation(nativeLocation);
          if (location) {
            onLocation(location);
          }
        },
        onError,
      );
      return () => subscription.remove();
    },
  };
}
