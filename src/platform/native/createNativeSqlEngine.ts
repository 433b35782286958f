import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlEngine } from '@/platform/sql';

import { createSqlConnection } from './createSqlConnection';
import { getDocumentUri } from './documentPaths';

export function createNativeSqlEngine(): SqlEngine {
  return {
    appDatabasePath: 'SQLite/jalon.db',
    async openDatabase(path) {
      // Both native modules parse `directory/name` as a URI, and create the directory.
      const uri = getDocumentUri(path);
      const separatorIndex = uri.lastIndexOf('/');
      const database = await openDatabaseAsync(
        uri.slice(separatorIndex + 1),
        { useNewConnection: true },
        uri.slice(0, separatorIndex),
      );
      return createSqlConnection(database);
    },
  };
}
