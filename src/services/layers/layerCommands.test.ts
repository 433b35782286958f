import { insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { getProject, updateProject } from '@/storage/projects/projectRepository';

import { editLayer, type LayerEdit } from './layerCommands';

const UPDATED_AT = '2020-01-04T08:00:00.000Z';

async function readUpdatedAtAfterEdit(edit: LayerEdit): Promise<string> {
  const context = await createTestContext();
  const { id: projectId } = await insertTestProject(context);
  const layer = await insertTestLayer(context, projectId);
  await context.database.write((transaction) =>
    updateProject(transaction, projectId, { updatedAt: UPDATED_AT }),
  );

  await editLayer(context, layer.id, edit);

  return (await context.database.read((session) => getProject(session, projectId))).updatedAt;
}

test('a new layer colour counts as an edit of the project', async () => {
  expect(await readUpdatedAtAfterEdit({ color: '#D62828' })).not.toBe(UPDATED_AT);
});

test('hiding a layer does not count as an edit of the project', async () => {
  expect(await readUpdatedAtAfterEdit({ visible: false })).toBe(UPDATED_AT);
});
