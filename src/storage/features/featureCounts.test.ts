import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { countSavedFeatures } from './featureCounts';
import { deleteFeatureRow, saveFeatureAttributes } from './featureMutations';

const saveFeature = (transaction, featureId) => saveFeatureAttributes(transaction, featureId, {});

test.each([
  ['saving a draft', 1, 'draft', saveFeature],
  ['saving a saved feature again', 1, 'saved', saveFeature],
  ['discarding a draft', 0, 'draft', deleteFeatureRow],
  ['deleting a saved feature', 0, 'saved', deleteFeatureRow],
] as const)('%s leaves a count of %i', async (_description, expectedCount, status, change) => {
  const context = await createTestContext();
  const { id: layerId } = await insertTestLayer(context, (await insertTestProject(context)).id);
  const featureId = await insertTestFeature(context, layerId, { status });

  await context.database.write((transaction) => change(transaction, featureId));

  const count = await context.database.read((session) => countSavedFeatures(session, layerId));
  expect(count).toBe(expectedCount);
});
