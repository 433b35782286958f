import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import noop from 'lodash/noop';
import pLimit from 'p-limit';

import { AppError } from '@/domain/errors/AppError';
import { matchesRootCause, toWriteError } from '@/domain/errors/writeError';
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

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN = /disk image is malformed|file is not a database/;

type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

/** One connection behind a queue. A callback that calls `read` or `write` again deadlocks. */
export interface Database {
  read<Result>(task: (session: SqlSession) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction, and resolves after the commit. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribeToChanges(listener: ChangeListener): Unsubscribe;
  /** Calls `listener` when a read or a write reaches a corrupt page. */
  subscribeToCorruption(listener: (error: AppError) => void): Unsubscribe;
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
    await connection.execute('ROLLBACK').catch(noop);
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
  const corruptionListeners = new Set<(error: AppError) => void>();

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await enqueue(task);
    } catch (cause) {
      if (!matchesRootCause(cause, CORRUPTION_PATTERN)) {
        throw cause;
      }
      const error = new AppError(
        'storage.errors.partlyDamaged',
        'A database page is corrupt',
        {},
        cause,
      );
      corruptionListeners.forEach((listener) => listener(error));
      throw error;
    }
  }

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
      result = await runTask(() => runInTransaction(connection, () => task(transaction)));
    } catch (error) {
      throw toWriteError(error);
    }
    if (changedTopics.size > 0) {
      listeners.forEach((listener) => listener(changedTopics));
    }
    return result;
  }

  return {
    read: (task) => runTask(() => task(session)),
    write,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    subscribeToCorruption(listener) {
      corruptionListeners.add(listener);
      return () => corruptionListeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}

/** For start-up, after whose failure the Recovery screen shares the file or opens it again. */
export async function closeOnFailure<Result>(
  database: Database,
  task: Promise<Result>,
): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    await database.close();
    throw error;
  }
}
