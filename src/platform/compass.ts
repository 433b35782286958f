import type { Unsubscribe } from './device';

export interface CompassHeading {
  /** The direction of the top of the screen, clockwise from magnetic north. */
  magneticHeadingDeg: number;
  needsCalibration: boolean;
}

export interface Compass {
  /** On a device without a magnetometer, it rejects or reports nothing. */
  watchHeading(onHeading: (heading: CompassHeading) => void): Promise<Unsubscribe>;
}
