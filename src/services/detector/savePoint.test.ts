import { buildVertex, insertTestFeature, LAMBERT_93_ORIGIN } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { buildField, insertLayerWithForm } from '@tests/support/formBuilders';
import { readSavedFeatures } from '@tests/support/surveyFixture';

import { savePoint } from './savePoint';

test('a point skips the auto-number that the open form of a draft shows', async () => {
  const context = await createTestContext();
  const layer = await insertLayerWithForm(context, [
    buildField('Reference', 'text', { isAutoNumbered: true, defaultValue: 'V-101' }),
  ]);
  await insertTestFeature(context, layer.id, { status: 'draft' });

  await savePoint(context, layer.projectId, buildVertex(LAMBERT_93_ORIGIN));

  const [point] = await readSavedFeatures(context, layer.id);
  expect(point?.attributes).toEqual({ reference: 'V-102' });
});

test('a point gets no default value for a hidden field', async () => {
  const context = await createTestContext();
  const layer = await insertLayerWithForm(context, [
    buildField('In duct', 'boolean', { defaultValue: false }),
    buildField('Diameter', 'number', {
      defaultValue: 110,
      visibleWhen: { fieldKey: 'in_duct', value: true },
    }),
  ]);

  await savePoint(context, layer.projectId, buildVertex(LAMBERT_93_ORIGIN));

  const [point] = await readSavedFeatures(context, layer.id);
  expect(point?.attributes).toEqual({ in_duct: false });
});
