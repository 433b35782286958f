import { buildProjectSettings } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { insertProject, listProjectSummaries } from './projects/projectRepository';

async function insertProjectAndFail(transaction) {
  await insertProject(transaction, buildProjectSettings({ name: 'Failed' }));
  throw new Error('Simulated failure');
}

test('a failed write does not roll back a concurrent write', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.write(insertProjectAndFail),
    database.write((transaction) =>
      insertProject(transaction, buildProjectSettings({ name: 'Saved' })),
    ),
  ]);

  expect(await database.read(listProjectSummaries)).toMatchObject([{ name: 'Saved' }]);
});

test('notifies subscribers of the topics of a committed write', async () => {
  const { database } = await createTestContext();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.write((transaction) => insertProject(transaction, buildProjectSettings()));

  expect(listener.mock.calls).toEqual([[new Set(['projects'])]]);
});

test('does not notify subscribers of a write that rolled back', async () => {
  const { database } = await createTestContext();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await expect(database.write(insertProjectAndFail)).rejects.toThrow('Simulated failure');

  expect(listener).not.toHaveBeenCalled();
});

test('reports SQLITE_FULL as full storage', async () => {
  const { database } = await createTestContext();
  await database.read((session) => session.query('PRAGMA max_page_count = 1', []));
  const settings = buildProjectSettings({ name: 'x'.repeat(100_000) });

  await expect(
    database.write((transaction) => insertProject(transaction, settings)),
  ).rejects.toMatchObject({ code: 'common.errors.storageFull' });
});
