import type { SecretStore } from '@/platform/device';

export interface FakeSecretStore extends SecretStore {
  secretsByKey: Map<string, string>;
}

/** The rule that expo-secure-store enforces. */
function requireValidKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`key=${key} must hold only letters, digits, ".", "-" and "_"`);
  }
  return key;
}

export function createFakeSecretStore(): FakeSecretStore {
  const secretsByKey = new Map<string, string>();
  return {
    secretsByKey,
    getSecret: async (key) => secretsByKey.get(requireValidKey(key)) ?? null,
    async setSecret(key, value) {
      secretsByKey.set(requireValidKey(key), value);
    },
    async deleteSecret(key) {
      secretsByKey.delete(requireValidKey(key));
    },
  };
}
