import { AppError } from '@/domain/errors/AppError';
import type { SqlConnection, SqlEngine } from '@/platform/sql';

import { createDatabase, type Database, runInTransaction } from './Database';
import bundledMigrationScripts from './migrations/scripts.json';

// In WAL mode, only synchronous=FULL keeps a commit through a power loss. The page size applies to a
// new file, and makes bulk inserts and scans a third faster than the default. The cache, in
// kilobytes, holds one commit of an import.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -4000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA busy_timeout = 5000;
`;

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  try {
    // The join makes SQLite parse the schema too, which fails on a damaged file.
    const rows = await connection.query(
      'SELECT user_version, (SELECT count(*) FROM sqlite_master) FROM pragma_user_version',
      [],
    );
    return Number(rows[0]?.[0]);
  } catch (error) {
    throw new AppError('storage.errors.damaged', 'Cannot read the database schema', {}, error);
  }
}

async function migrateSchema(
  connection: SqlConnection,
  schemaVersion: number,
  migrationScripts: string[],
): Promise<void> {
  try {
    await runInTransaction(connection, async () => {
      await connection.execute(migrationScripts.slice(schemaVersion).join('\n'));
      await connection.execute(`PRAGMA user_version = ${migrationScripts.length}`);
    });
  } catch (error) {
    const message = `Migration failed from schemaVersion=${schemaVersion}`;
    throw new AppError('storage.errors.migrationFailed', message, {}, error);
  }
}

/**
 * Opens the app's database and migrates it in one transaction. A file that is damaged, or that a
 * newer version of the app wrote, is left untouched.
 */
export async function openDatabase(
  engine: SqlEngine,
  migrationScripts: string[] = bundledMigrationScripts,
): Promise<Database> {
  const connection = await engine.openDatabase(engine.appDatabasePath);
  try {
    const schemaVersion = await readSchemaVersion(connection);
    if (schemaVersion > migrationScripts.length) {
      const message = `schemaVersion=${schemaVersion} exceeds ${migrationScripts.length}`;
      throw new AppError('storage.errors.newerVersion', message);
    }
    await connection.execute(CONNECTION_PRAGMAS);
    if (schemaVersion < migrationScripts.length) {
      await migrateSchema(connection, schemaVersion, migrationScripts);
    }
    // Enabled after the migrations: a migration that rebuilds a table must not cascade its DROP.
    await connection.execute('PRAGMA foreign_keys = ON');
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
