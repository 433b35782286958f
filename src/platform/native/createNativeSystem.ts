import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import uniqueId from 'lodash/uniqueId';
import { AppState, Linking, Platform } from 'react-native';

import type { System, Unsubscribe } from '@/platform/device';

/** Android rejects both calls while the app has no activity. */
function logWakeLockError(error: unknown): void {
  console.warn('Cannot change the wake lock', error);
}

function keepScreenAwake(): Unsubscribe {
  // The screen stays on until every tag is released.
  const tag = uniqueId('wake-lock-');
  const activation = activateKeepAwakeAsync(tag).catch(logWakeLockError);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logWakeLockError);
}

/** The splash screen stays until `hideSplashScreen`, so call this before the first render. */
export function createNativeSystem(): System {
  void SplashScreen.preventAutoHideAsync();
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openAppSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
    keepScreenAwake,
    subscribeToForeground(listener) {
      // On iOS, the state is `inactive` under a system dialog, while the app is still visible.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
