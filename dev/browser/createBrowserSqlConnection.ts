import { fromHex } from '@exodus/bytes/hex.js';
import type { SQLiteDatabase } from 'expo-sqlite';
import chunk from 'lodash/chunk';
import QuickLRU from 'quick-lru';

import { createSqlConnection } from '@/platform/native/createSqlConnection';
import type { SqlConnection } from '@/platform/sql';

const SELECT_PATTERN = /^\s*select\b/i;

/** Wraps a SELECT so that each column becomes two: its type, and its value with blobs in hex. */
async function buildHexQuery(database: SQLiteDatabase, sql: string): Promise<string> {
  const statement = await database.prepareAsync(sql);
  const names = (await statement.getColumnNamesAsync()).map((_, index) => `column_${index}`);
  await statement.finalizeAsync();
  const pairs = names.map(
    (name) => `typeof(${name}), iif(typeof(${name}) = 'blob', hex(${name}), ${name})`,
  );
  return `WITH query_result(${names.join()}) AS MATERIALIZED (${sql})
    SELECT ${pairs.join()} FROM query_result`;
}

/**
 * expo-sqlite's web build returns a blob as a view of WebAssembly memory that the next row
 * overwrites, so this connection reads blobs as text.
 */
export function createBrowserSqlConnection(database: SQLiteDatabase): SqlConnection {
  const connection = createSqlConnection(database);
  const hexQueries = new QuickLRU<string, string>({ maxSize: 100 });
  return {
    ...connection,
    async query(sql, parameters) {
      if (!SELECT_PATTERN.test(sql)) return connection.query(sql, parameters);
      const hexQuery = hexQueries.get(sql) ?? (await buildHexQuery(database, sql));
      hexQueries.set(sql, hexQuery);
      return (await connection.query(hexQuery, parameters)).map((row) =>
        chunk(row, 2).map(([type, value = null]) =>
          type === 'blob' ? fromHex(String(value)) : value,
        ),
      );
    },
  };
}
