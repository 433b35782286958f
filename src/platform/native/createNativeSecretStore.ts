import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '@/platform/device';

// A connection that is restored while the screen is locked needs its password too.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecretStore(): SecretStore {
  return {
    getSecret: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
    setSecret: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
    deleteSecret: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
  };
}
