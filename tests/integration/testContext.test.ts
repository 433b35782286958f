import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { listProjectSummaries } from '@/storage/projects/projectRepository';

test('a committed feature survives a restart', async () => {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const layer = await insertTestLayer(context, project.id);
  await insertTestFeature(context, layer.id);

  const reopenedContext = await context.reopen();

  expect(await reopenedContext.database.read(listProjectSummaries)).toMatchObject([
    { name: 'Test', featureCount: 1 },
  ]);
});

test('a write on a full disk fails with the storage error', async () => {
  const context = await createTestContext();

  context.platform.writeFaults.failWrites();

  await expect(insertTestProject(context)).rejects.toMatchObject({
    code: 'common.errors.storageFull',
  });
});

test('a failed commit leaves no row', async () => {
  const context = await createTestContext();
  context.platform.writeFaults.failWrites((operation) => operation.target === 'COMMIT');

  await expect(insertTestProject(context)).rejects.toMatchObject({
    code: 'common.errors.storageFull',
  });

  expect(await context.database.read(listProjectSummaries)).toEqual([]);
});
