import { createNativeSecretStore } from './createNativeSecretStore';

// The native module, with the argument order of SecureStoreModule.kt and SecureStoreModule.swift.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

const secrets = createNativeSecretStore();

test('a stored secret is read back', async () => {
  await secrets.setSecret('ntrip.password', 'clé');

  expect(await secrets.getSecret('ntrip.password')).toBe('clé');
});

test('a deleted secret reads as null', async () => {
  await secrets.setSecret('ntrip.password', 'clé');

  await secrets.deleteSecret('ntrip.password');

  expect(await secrets.getSecret('ntrip.password')).toBeNull();
});
