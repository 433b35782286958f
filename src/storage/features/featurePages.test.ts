import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { listFeaturePage } from './featurePages';

test('keeps all 17 digits of a mean accuracy', async () => {
  const context = await createTestContext();
  const { id: layerId } = await insertTestLayer(context, (await insertTestProject(context)).id);
  await insertTestFeature(context, layerId);
  await context.database.write(({ query }) =>
    query('UPDATE features SET mean_accuracy_m = ?', [0.30000000000000004]),
  );

  const [feature] = await context.database.read((session) =>
    listFeaturePage(session, layerId, { afterId: 0, pageSize: 1 }),
  );

  expect(feature.meanAccuracyM).toBe(0.30000000000000004);
});
