import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/settings/types';
import type { Database } from '@/storage/Database';
import {
  readStoredPreferences,
  writePreferences,
} from '@/storage/preferences/preferenceRepository';

export interface PreferenceService {
  store: StoreApi<Preferences>;
  /** The store changes after the commit. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function createPreferenceService(database: Database): Promise<PreferenceService> {
  const storedPreferences = await database.read(readStoredPreferences);
  const store = createStore<Preferences>(() => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));
  return {
    store,
    async updatePreferences(changes) {
      await database.write((transaction) => writePreferences(transaction, changes));
      store.setState(changes);
    },
  };
}
