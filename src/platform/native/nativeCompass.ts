import * as Location from 'expo-location';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';

import { normalizeAzimuthDeg } from '@/domain/geometry/angles';
import type { Compass } from '@/platform/compass';

/** On expo-location's scale from 0 to 3. On iOS, a lower value means an error above 35°. */
const MIN_CALIBRATED_ACCURACY = 2;

/** Both systems report the heading of the device's top edge, however the screen is rotated. */
const SCREEN_ROTATIONS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

export const nativeCompass: Compass = {
  async watchHeading(onHeading) {
    let orientation = await getOrientationAsync();
    // `trueHeading` is -1 until the phone has a position of its own, so the app adds the declination.
    const headingSubscription = await Location.watchHeadingAsync(({ magHeading, accuracy }) =>
      onHeading({
        magneticHeadingDeg: normalizeAzimuthDeg(magHeading + SCREEN_ROTATIONS_DEG[orientation]),
        needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
      }),
    );
    const orientationSubscription = addOrientationChangeListener(({ orientationInfo }) => {
      orientation = orientationInfo.orientation;
    });
    return () => {
      headingSubscription.remove();
      orientationSubscription.remove();
    };
  },
};
