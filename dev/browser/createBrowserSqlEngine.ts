import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { FileStore } from '@/platform/files';
import { createSqlConnection } from '@/platform/native/createSqlConnection';
import type { SqlConnection, SqlEngine } from '@/platform/sql';

const CHANGE_MARKER_QUERY =
  "SELECT total_changes() || '/' || schema_version FROM pragma_schema_version";

async function loadIntoMemory(files: FileStore, path: string): Promise<SQLiteDatabase> {
  if (!(await files.getEntry(path))) {
    return openDatabaseAsync(':memory:', { useNewConnection: true });
  }
  const bytes = await files.readBytes(path);
  // Header bytes 18 and 19 select WAL mode, which sqlite3_deserialize does not support.
  return deserializeDatabaseAsync(bytes.fill(1, 18, 20));
}

/** Works on a copy in memory, and writes it back on closing if it has changed. */
async function openStoredFile(files: FileStore, path: string): Promise<SqlConnection> {
  const database = await loadIntoMemory(files, path);
  const connection = createSqlConnection(database);

  function readChangeMarker(): Promise<string | null> {
    // As on a phone, a damaged file fails at the caller's first query, and not on opening.
    return connection.query(CHANGE_MARKER_QUERY, []).then(String, () => null);
  }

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
        ? createSqlConnection(await openDatabaseAsync(path, { useNewConnection: true }))
        : openStoredFile(files, path),
  };
}
