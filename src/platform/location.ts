import type { Unsubscribe } from './device';

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

export interface PhoneLocation {
  timeMs: number;
  longitudeDeg: number;
  latitudeDeg: number;
  altitudeM: number | null;
  altitudeReference: 'ellipsoid' | 'seaLevel';
  horizontalAccuracyM: number;
  verticalAccuracyM: number | null;
  courseDeg: number | null;
  /** True when another app supplies the location, as receiver makers' apps do on Android. */
  isMocked: boolean;
}

export interface PhoneGps {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Returns the system's cached location. It needs access, and never prompts. */
  getLastKnownLocation(): Promise<PhoneLocation | null>;
  /** Reports about one location a second, in the foreground. The watch ends with `onError`. */
  watchLocation(
    onLocation: (location: PhoneLocation) => void,
    onError: () => void,
  ): Promise<Unsubscribe>;
}
