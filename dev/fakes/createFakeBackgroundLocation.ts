import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundLocation, ServiceNotification } from '@/platform/backgroundLocation';
import type { Unsubscribe } from '@/platform/device';
import type { PhoneGps, PhoneLocation } from '@/platform/location';

interface FakeBackgroundLocationState {
  /** False makes `startUpdates` reject, as when the system refuses the foreground service. */
  isAllowed: boolean;
  /** Locations are held back until this many have accumulated, as under Android's Doze. */
  batchSize: number;
  /** `null` while the updates are stopped. */
  notification: ServiceNotification | null;
}

export interface FakeBackgroundLocation extends BackgroundLocation {
  store: StoreApi<FakeBackgroundLocationState>;
}

export function createFakeBackgroundLocation(location: PhoneGps): FakeBackgroundLocation {
  const store = createStore<FakeBackgroundLocationState>(() => ({
    isAllowed: true,
    batchSize: 1,
    notification: null,
  }));
  let stopWatch: Unsubscribe | null = null;

  return {
    store,
    async startUpdates(notification, onLocations) {
      const { isAllowed } = store.getState();
      const access = await location.getAccess();
      if (!isAllowed || access !== 'granted') {
        throw new Error(`Cannot start updates with isAllowed=${isAllowed}, access=${access}`);
      }
      const batch: PhoneLocation[] = [];
      stopWatch = await location.watchLocation(
        (phoneLocation) => {
          batch.push(phoneLocation);
          if (batch.length >= store.getState().batchSize) {
            onLocations(batch.splice(0));
          }
        },
        () => undefined,
      );
      store.setState({ notification });
    },
    async stopUpdates() {
      stopWatch?.();
      store.setState({ notification: null });
    },
  };
}
