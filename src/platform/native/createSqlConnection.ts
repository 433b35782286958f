import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/platform/sql';

export const MAX_CACHED_STATEMENTS = 32;

/**
 * Reuses prepared statements, which saves two native calls for each query and the parsing of long
 * multi-row inserts. expo-sqlite finalizes the remaining statements when the database closes.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  // Idle statements, from the least to the most recently used.
  const idleStatements: { sql: string; statement: SQLiteStatement }[] = [];

  // A statement has one cursor, so it leaves the cache while it runs.
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const index = idleStatements.findIndex((entry) => entry.sql === sql);
    const [entry] = index === -1 ? [] : idleStatements.splice(index, 1);
    return entry?.statement ?? database.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    idleStatements.push({ sql, statement });
    if (idleStatements.length > MAX_CACHED_STATEMENTS) {
      await idleStatements.shift()?.statement.finalizeAsync();
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await acquireStatement(sql);
      let rows: SqlValue[][];
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        rows = await result.getAllAsync();
      } catch (error) {
        // sqlite3_finalize reports the failure of the last run a second time.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await releaseStatement(sql, statement);
      return rows;
    },
    close: () => database.closeAsync(),
  };
}
