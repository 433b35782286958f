import * as Location from 'expo-location';

import { normalizeAzimuthDeg } from '@/domain/geometry/angles';
import type { Compass } from '@/platform/compass';

import { getScreenRotationDeg } from './screenRotation';

/** On expo-location's scale from 0 to 3. On iOS, a lower value means an error above 35°. */
const MIN_CALIBRATED_ACCURACY = 2;

export const nativeCompass: Compass = {
  async watchHeading(onHeading) {
    // `trueHeading` is -1 until the phone has a position of its own, so the app adds the declination.
    const subscription = await Location.watchHeadingAsync(async ({ magHeading, accuracy }) =>
      onHeading({
        // Both systems report the heading of the device's top edge, however the screen is rotated.
        magneticHeadingDeg: normalizeAzimuthDeg(magHeading + (await getScreenRotationDeg())),
        needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
      }),
    );
    return () => subscription.remove();
  },
};
