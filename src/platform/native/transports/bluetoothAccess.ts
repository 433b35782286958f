import once from 'lodash/once';
import { AppState, type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/platform/device';
import type { BluetoothState } from '@/platform/transports';

const ANDROID_12_API_LEVEL = 31;

/** `Unknown` and `Resetting` are transient: another state follows them. */
const STATE_BY_ADAPTER_STATE: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

/** Created on first use, because its creation shows the permission prompt on iOS. */
export const getBleManager = once(() => new BleManager());

function listConnectionPermissions(): Permission[] {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : [];
}

function waitForAdapterState(): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((adapterState) => {
      const state = STATE_BY_ADAPTER_STATE[adapterState];
      if (state) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

export async function getBluetoothState(): Promise<BluetoothState> {
  const grants = await Promise.all(
    listConnectionPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.includes(false) ? 'denied' : waitForAdapterState();
}

export async function requestBluetoothAccess(): Promise<void> {
  if (Platform.OS === 'android') {
    // Only scanning needs location, so a refusal of it still leaves paired devices usable.
    await PermissionsAndroid.requestMultiple([
      ...listConnectionPermissions(),
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  } else {
    await waitForAdapterState();
  }
}

export function subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
  let isSubscribed = true;

  async function reportState(): Promise<void> {
    const state = await getBluetoothState();
    if (isSubscribed) {
      listener(state);
    }
  }

  const subscriptions = [
    getBleManager().onStateChange(reportState),
    // A permission that is granted in the system settings sends no event.
    AppState.addEventListener('change', reportState),
  ];
  void reportState();
  return () => {
    isSubscribed = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
