import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/platform/device';

export interface FakeNetwork extends Network {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

/** A network that can be turned off. While it is on, `sendRequest` answers the requests. */
export function createFakeNetwork(sendRequest: Network['fetch']): FakeNetwork {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    subscribeToConnectivity(listener) {
      listener(store.getState().isOnline);
      return store.subscribe((state) => listener(state.isOnline));
    },
    async fetch(url, options) {
      if (!store.getState().isOnline) {
        throw new TypeError('Network request failed: isOnline=false');
      }
      return sendRequest(url, options);
    },
  };
}
