import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createNativeSqlEngine } from './createNativeSqlEngine';
import { MAX_CACHED_STATEMENTS } from './createSqlConnection';

// The browser preview runs the same connection on the real expo-sqlite.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(path = 'SQLite/jalon.db') {
  const getAllAsync = jest.fn(async () => [[1]]);
  const finalizeAsync = jest.fn(async () => undefined);
  const prepareAsync = jest.fn(async () => ({
    executeForRawResultAsync: async () => ({ getAllAsync }),
    finalizeAsync,
  }));
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync } as unknown as SQLiteDatabase);
  const connection = await createNativeSqlEngine().openDatabase(path);
  return { connection, prepareAsync, getAllAsync, finalizeAsync };
}

test('opens a file by its encoded name and the URI of its directory', async () => {
  await openConnection('temporary/a/Lot #2.gpkg');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'Lot%20%232.gpkg',
    { useNewConnection: true },
    expect.stringMatching(/^file:.*\/temporary\/a$/),
  );
});

test('prepares a repeated statement once', async () => {
  const { connection, prepareAsync } = await openConnection();

  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent queries do not share a statement', async () => {
  const { connection, prepareAsync } = await openConnection();
  await connection.query('SELECT ?', [0]);

  await Promise.all([connection.query('SELECT ?', [1]), connection.query('SELECT ?', [2])]);

  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

test('finalizes the statements that exceed the cache size', async () => {
  const { connection, finalizeAsync } = await openConnection();

  for (let index = 0; index < MAX_CACHED_STATEMENTS + 3; index++) {
    await connection.query(`SELECT ${index}`, []);
  }

  expect(finalizeAsync).toHaveBeenCalledTimes(3);
});

test('a failed query reports its own error, and not that of the finalization', async () => {
  const { connection, getAllAsync, finalizeAsync } = await openConnection();
  getAllAsync.mockRejectedValue(new Error('database or disk is full'));
  finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.query('SELECT 1', [])).rejects.toThrow('database or disk is full');
});
