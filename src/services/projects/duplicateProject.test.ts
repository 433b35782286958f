import { insertTestLayer, insertTestProject } from '@tests/support/builders';
import { insertCompleteProject } from '@tests/support/completeProject';
import { createTestContext } from '@tests/support/createTestContext';
import { dumpStorage } from '@tests/support/dumpStorage';

import { createImportedRows, insertImportedRows } from '@/storage/features/bulkFeatures';
import { listProjectSummaries } from '@/storage/projects/projectRepository';

import { deleteProject } from './deleteProject';
import { duplicateProject } from './duplicateProject';

const RENEWED_COLUMN_NAMES = [
  'id',
  'feature_id',
  'source_feature_id',
  'name',
  'created_at',
  'updated_at',
];

test('the copy holds every row and file of the original', async () => {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  const expectedDump = await dumpStorage(context, RENEWED_COLUMN_NAMES);

  await duplicateProject(context, project.id);
  await deleteProject(context, project.id);

  expect(await dumpStorage(context, RENEWED_COLUMN_NAMES)).toEqual(expectedDump);
});

test('deleting the copy leaves the rows and media of the original', async () => {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  const expectedDump = await dumpStorage(context);

  await deleteProject(context, await duplicateProject(context, project.id));

  expect(await dumpStorage(context)).toEqual(expectedDump);
});

test('numbers the names of successive copies', async () => {
  const context = await createTestContext();
  const project = await insertTestProject(context, { name: 'Lilas' });

  await duplicateProject(context, project.id);
  await duplicateProject(context, project.id);

  const projects = await context.database.read(listProjectSummaries);
  expect(projects.map(({ name }) => name).sort()).toEqual(['Lilas', 'Lilas (2)', 'Lilas (3)']);
});

test('copies a layer that spans several pages', async () => {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const layer = await insertTestLayer(context, project.id);
  const feature = {
    geometry: { type: 'Point', coordinates: [3, 46] },
    attributes: {},
    color: null,
  };
  await context.database.write((transaction) =>
    insertImportedRows(transaction, layer.id, createImportedRows(Array(1000).fill(feature))),
  );

  await duplicateProject(context, project.id);

  const projects = await context.database.read(listProjectSummaries);
  expect(projects.map(({ featureCount }) => featureCount)).toEqual([1000, 1000]);
});

test('leaves nothing behind when a file cannot be copied', async () => {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  const expectedDump = await dumpStorage(context);
  context.platform.writeFaults.failWrites(({ target }) => target.endsWith('ortho.mbtiles'));

  await expect(duplicateProject(context, project.id)).rejects.toMatchObject({
    code: 'common.errors.storageFull',
  });

  expect(await dumpStorage(context)).toEqual(expectedDump);
});

test('leaves nothing behind when cancelled', async () => {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  const expectedDump = await dumpStorage(context);

  await expect(
    duplicateProject(context, project.id, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ code: 'common.errors.cancelled' });

  expect(await dumpStorage(context)).toEqual(expectedDump);
});
