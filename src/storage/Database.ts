import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { toWriteError } from '@/domain/errors/writeError';
import type { Unsubscribe } from '@/platform/device';
import type { SqlConnection, SqlValue } from '@/platform/sql';

/** A group of tables whose readers reload after a change. */
export type ChangeTopic =
  | 'projects'
  | 'layers'
  | 'templates'
  | 'features'
  | 'drafts'
  | 'media'
  | 'queries'
  | 'tracks'
  | 'stakeTargets'
  | 'devices'
  | 'readings';

/** Exclusive use of the connection, for the duration of one `read` or `write` callback. */
export interface SqlSession {
  orm: SqliteRemoteDatabase;
  /** Bypasses the query builder, for bulk statements. */
  query: SqlConnection['query'];
}

export interface Transaction extends SqlSession {
  /** Notifies the subscribers of `topics` once the transaction has committed. */
  reportChange(...topics: ChangeTopic[]): void;
}

type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

/** One connection behind a queue. A callback that calls `read` or `write` again deadlocks. */
export interface Database {
  read<Result>(task: (session: SqlSession) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction, and resolves after the commit. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribeToChanges(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createSession(connection: SqlConnection): SqlSession {
  const orm = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.query(sql, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
  return { orm, query: (sql, parameters) => connection.query(sql, parameters) };
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = pLimit(1);
  const session = createSession(connection);
  const listeners = new Set<ChangeListener>();

  async function write<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTopics = new Set<ChangeTopic>();
    const transaction: Transaction = {
      ...session,
      reportChange: (...topics) => topics.forEach((topic) => changedTopics.add(topic)),
    };
    let result: Result;
    try {
      result = await enqueue(() => runInTransaction(connection, () => task(transaction)));
    } catch (error) {
      throw toWriteError(error);
    }
    if (changedTopics.size > 0) {
      listeners.forEach((listener) => listener(changedTopics));
    }
    return result;
  }

  return {
    read: (task) => enqueue(() => task(session)),
    write,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
