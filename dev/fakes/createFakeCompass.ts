import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Compass, CompassHeading } from '@/platform/compass';

interface FakeCompassState extends CompassHeading {
  hasMagnetometer: boolean;
}

export interface FakeCompass extends Compass {
  store: StoreApi<FakeCompassState>;
}

export function createFakeCompass(): FakeCompass {
  const store = createStore<FakeCompassState>(() => ({
    hasMagnetometer: true,
    magneticHeadingDeg: 0,
    needsCalibration: false,
  }));

  return {
    store,
    async watchHeading(onHeading) {
      function reportHeading({ hasMagnetometer, ...heading }: FakeCompassState): void {
        if (hasMagnetometer) {
          onHeading(heading);
        }
      }
      reportHeading(store.getState());
      return store.subscribe(reportHeading);
    },
  };
}
