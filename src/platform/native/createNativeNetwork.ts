import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/platform/device';

export function createNativeNetwork(): Network {
  // On iOS, NetInfo would otherwise poll a Google server. The app reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    fetch: (url, options) => fetch(url, options),
  };
}
