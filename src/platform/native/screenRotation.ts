import { requireNativeModule } from 'expo';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

/** The Kotlin module in `modules/android-display`. */
interface AndroidDisplayModule {
  getRotationDeg(): number;
}

const IOS_ROTATIONS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/**
 * Returns the clockwise angle from the top edge of the device to the top of the screen. On Android,
 * `Orientation` does not give it, because many tablets have their top edge on a long side.
 */
export async function getScreenRotationDeg(): Promise<number> {
  return Platform.OS === 'android'
    ? requireNativeModule<AndroidDisplayModule>('AndroidDisplay').getRotationDeg()
    : IOS_ROTATIONS_DEG[await getOrientationAsync()];
}
