import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import BetterSqlite3 from 'better-sqlite3';
import QuickLRU from 'quick-lru';

import { MAX_CACHED_STATEMENTS } from '@/platform/native/createSqlConnection';
import type { SqlEngine, SqlValue } from '@/platform/sql';

type Statement = BetterSqlite3.Statement<[SqlValue[]], SqlValue[]>;

/** A real SQLite, with its files under `rootDirectory`. It reuses statements, as the phone does. */
export function createNodeSqlEngine(rootDirectory: string): SqlEngine {
  return {
    appDatabasePath: 'jalon.db',
    async openDatabase(path) {
      const absolutePath = join(rootDirectory, path);
      mkdirSync(dirname(absolutePath), { recursive: true });
      const database = new BetterSqlite3(absolutePath);
      // better-sqlite3 enables foreign keys by default. The phone's SQLite does not.
      database.pragma('foreign_keys = OFF');
      const statements = new QuickLRU<string, Statement>({ maxSize: MAX_CACHED_STATEMENTS });
      return {
        async execute(sql) {
          database.exec(sql);
        },
        async query(sql, parameters) {
          const statement = statements.get(sql) ?? database.prepare<[SqlValue[]], SqlValue[]>(sql);
          statements.set(sql, statement);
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
