import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, PhoneGps, PhoneLocation } from '@/platform/location';

import type { SimulatedEpoch, SimulatedOperator } from './createSimulatedOperator';

interface FakeLocationState {
  access: LocationAccess;
  /** What the user answers when `access` is undetermined. */
  promptAnswer: LocationAccess;
  promptCount: number;
  isMocked: boolean;
}

export interface FakeLocation extends PhoneGps {
  store: StoreApi<FakeLocationState>;
  setAccess(access: LocationAccess): void;
}

export function toPhoneLocation(epoch: SimulatedEpoch, isMocked: boolean): PhoneLocation {
  return {
    timeMs: epoch.timeMs,
    longitudeDeg: epoch.coordinate[0],
    latitudeDeg: epoch.coordinate[1],
    altitudeM: epoch.ellipsoidalHeightM,
    altitudeReference: 'ellipsoid',
    horizontalAccuracyM: epoch.horizontalAccuracyM,
    verticalAccuracyM: epoch.horizontalAccuracyM * 1.5,
    courseDeg: epoch.courseDeg,
    isMocked,
  };
}

export function createFakeLocation(operator: SimulatedOperator): FakeLocation {
  const store = createStore<FakeLocationState>(() => ({
    access: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    isMocked: false,
  }));

  function measureLocation(epoch: SimulatedEpoch): PhoneLocation | null {
    const { access, isMocked } = store.getState();
    const hasAccess = access === 'granted' || access === 'approximate';
    return hasAccess && epoch.fixType !== 'none' ? toPhoneLocation(epoch, isMocked) : null;
  }

  return {
    store,
    setAccess: (access) => store.setState({ access }),
    getAccess: async () => store.getState().access,
    async requestAccess() {
      const { access, promptAnswer, promptCount } = store.getState();
      if (access === 'undetermined') {
        store.setState({ access: promptAnswer, promptCount: promptCount + 1 });
      }
      return store.getState().access;
    },
    getLastKnownLocation: async () =>
      measureLocation({ ...operator.store.getState(), timeMs: Date.now() }),
    watchLocation: async (onLocation) =>
      operator.subscribeToEpochs((epoch) => {
        const location = measureLocation(epoch);
        if (location) {
          onLocation(location);
        }
      }),
  };
}
