import once from 'lodash/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { System } from '@/platform/device';

import packageManifest from '../../package.json';

interface FakeSystemState {
  isInForeground: boolean;
  isSplashScreenVisible: boolean;
  /** The screen stays on while this is above 0. */
  wakeLockCount: number;
  appSettingsOpenCount: number;
}

export interface FakeSystem extends System {
  store: StoreApi<FakeSystemState>;
  setInForeground(isInForeground: boolean): void;
}

export interface FakeSystemOptions {
  operatingSystem?: System['operatingSystem'];
  languageTags?: string[];
}

export function createFakeSystem({
  operatingSystem = 'android',
  languageTags = ['en-GB'],
}: FakeSystemOptions): FakeSystem {
  const store = createStore<FakeSystemState>(() => ({
    isInForeground: true,
    isSplashScreenVisible: true,
    wakeLockCount: 0,
    appSettingsOpenCount: 0,
  }));

  function addWakeLocks(count: number): void {
    store.setState((state) => ({ wakeLockCount: state.wakeLockCount + count }));
  }

  return {
    store,
    operatingSystem,
    appVersion: packageManifest.version,
    getLanguageTags: () => languageTags,
    openAppSettings: async () =>
      store.setState((state) => ({ appSettingsOpenCount: state.appSettingsOpenCount + 1 })),
    hideSplashScreen: () => store.setState({ isSplashScreenVisible: false }),
    keepScreenAwake() {
      addWakeLocks(1);
      return once(() => addWakeLocks(-1));
    },
    setInForeground: (isInForeground) => store.setState({ isInForeground }),
    subscribeToForeground: (listener) =>
      store.subscribe((current, previous) => {
        if (current.isInForeground !== previous.isInForeground) {
          listener(current.isInForeground);
        }
      }),
  };
}
