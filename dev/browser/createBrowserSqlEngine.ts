import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { FileStore } from '@/platform/files';
import type { SqlConnection, SqlEngine } from '@/platform/sql';

import { createBrowserSqlConnection } from './createBrowserSqlConnection';

const CHANGE_MARKER_QUERY =
  "SELECT total_changes() || '/' || schema_version FROM pragma_schema_version";

async function loadIntoMemory(files: FileStore, path: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
  if (await files.getEntry(path)) {
    const bytes = await files.readBytes(path);
    // Header bytes 18 and 19 select WAL mode, which sqlite3_deserialize does not support.
    const sourceDatabase = await deserializeDatabaseAsync(bytes.fill(1, 18, 20));
    try {
      // In expo-sqlite's web build, a write that grows a deserialized database never returns.
      await backupDatabaseAsync({ sourceDatabase, destDatabase: database });
    } finally {
      await sourceDatabase.closeAsync();
    }
  }
  return database;
}

/** Works on a copy in memory, and writes it back on closing if it has changed. */
async function openStoredFile(files: FileStore, path: string): Promise<SqlConnection> {
  const database = await loadIntoMemory(files, path);
  const connection = createBrowserSqlConnection(database);
  const readChangeMarker = async (): Promise<string> =>
    String(await connection.query(CHANGE_MARKER_QUERY, []));
  const initialChangeMarker = await readChangeMarker();
  return {
    ...connection,
    async close() {
      if ((await readChangeMarker()) !== initialChangeMarker) {
        const bytes = await database.serializeAsync();
        await files.writeFile(path, (sink) => sink.writeBytes(bytes));
      }
      await connection.close();
    },
  };
}

/** expo-sqlite keeps the app's database in the browser's own file system, for one tab at a time. */
export function createBrowserSqlEngine(files: FileStore, storageName: string): SqlEngine {
  const appDatabasePath = `${storageName}.db`;
  return {
    appDatabasePath,
    openDatabase: async (path) =>
      path === appDatabasePath
        ? createBrowserSqlConnection(await openDatabaseAsync(path, { useNewConnection: true }))
        : openStoredFile(files, path),
  };
}
