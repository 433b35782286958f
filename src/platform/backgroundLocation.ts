import type { PhoneLocation } from './location';

/** What Android shows while its foreground service runs. */
export interface ServiceNotification {
  title: string;
  body: string;
}

/** Locations that keep arriving with the screen off. They also keep the app's process alive. */
export interface BackgroundLocation {
  /**
   * Reports batches in time order, in the foreground too. It rejects without location access, and
   * on Android unless the app is visible.
   */
  startUpdates(
    notification: ServiceNotification,
    onLocations: (locations: PhoneLocation[]) => void,
  ): Promise<void>;
  /** Also stops updates that a previous run of the app started. */
  stopUpdates(): Promise<void>;
}
