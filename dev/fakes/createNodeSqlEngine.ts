import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import type { SqlEngine, SqlValue } from '@/platform/sql';

/** A real SQLite, with its files under `rootDirectory`. */
export function createNodeSqlEngine(rootDirectory: string): SqlEngine {
  return {
    appDatabasePath: 'jalon.db',
    async openDatabase(path) {
      const absolutePath = join(rootDirectory, path);
      mkdirSync(dirname(absolutePath), { recursive: true });
      const database = new BetterSqlite3(absolutePath);
      // better-sqlite3 enables foreign keys by default. The phone's SQLite does not.
      database.pragma('foreign_keys = OFF');
      return {
        async execute(sql) {
          database.exec(sql);
        },
        async query(sql, parameters) {
          const statement = database.prepare<[SqlValue[]], SqlValue[]>(sql);
          if (statement.reader) {
            return statement.raw().all(parameters);
          }
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
