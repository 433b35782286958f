import type { i18n } from 'i18next';

import { createI18n, resolveLanguage } from '@/i18n/createI18n';
import type { Platform } from '@/platform/Platform';
import { assertDatabaseNotTruncated } from '@/services/recovery/databaseFiles';
import {
  createPreferenceService,
  type PreferenceService,
} from '@/services/settings/preferenceService';
import { closeOnFailure, type Database } from '@/storage/Database';
import { openDatabase } from '@/storage/openDatabase';

/** What every service needs. A stateless service is a function that takes it first. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  preferences: PreferenceService;
  i18n: i18n;
}

export async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  await assertDatabaseNotTruncated(platform);
  const database = await openDatabase(platform.sql);
  const preferences = await closeOnFailure(database, createPreferenceService(database));
  const languageTags = platform.system.getLanguageTags();
  const i18n = createI18n(resolveLanguage(preferences.store.getState().language, languageTags));
  preferences.store.subscribe((current, previous) => {
    if (current.language !== previous.language) {
      void i18n.changeLanguage(resolveLanguage(current.language, languageTags));
    }
  });
  return { platform, database, preferences, i18n };
}
