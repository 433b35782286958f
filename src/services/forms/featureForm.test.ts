import { deleteFeature } from '@/services/features/deleteFeature';
import type { NewFeature } from '@/storage/features/featureMutations';
import { deleteTemplateRow } from '@/storage/templates/templateRepository';
import { insertTestFeature, insertTestLayer } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { buildField, insertLayerWithForm } from '@tests/support/formBuilders';

import { loadFeatureForm, saveFeatureForm, storeFormInputs } from './featureForm';

const FIELDS = [
  buildField('Reference', 'text', { isAutoNumbered: true, defaultValue: 'V-101' }),
  buildField('Depth', 'number', { remembersLastValue: true }),
];

async function createFixture() {
  const context = await createTestContext();
  const layer = await insertLayerWithForm(context, FIELDS);
  const openForm = async (overrides: Partial<NewFeature> = { status: 'draft' }) =>
    loadFeatureForm(context, await insertTestFeature(context, layer.id, overrides));
  return { context, layer, openForm };
}

test('a new feature continues from the previous one of its layer', async () => {
  const { context, openForm } = await createFixture();

  await saveFeatureForm(context, await openForm(), { reference: 'V-101', depth: 1.2 });

  expect((await openForm()).initialInputs).toEqual(['V-102', '1.2']);
});

test('another layer with the same template has its own last values', async () => {
  const { context, layer, openForm } = await createFixture();
  const otherLayer = await insertTestLayer(context, layer.projectId, {
    templateId: layer.templateId,
  });

  await saveFeatureForm(context, await openForm(), { reference: 'V-101', depth: 1.2 });

  expect((await openForm({ status: 'draft', layerId: otherLayer.id })).initialInputs).toEqual([
    'V-101',
    null,
  ]);
});

test('editing an older feature does not rewind the sequence', async () => {
  const { context, openForm } = await createFixture();
  await saveFeatureForm(context, await openForm(), { reference: 'V-150' });

  await saveFeatureForm(context, await openForm({ status: 'saved' }), { reference: 'V-007' });

  expect((await openForm()).initialInputs[0]).toBe('V-151');
});

test('finishing a line that took its number earlier does not rewind the sequence', async () => {
  const { context, openForm } = await createFixture();
  const lineForm = await openForm();
  await saveFeatureForm(context, lineForm, { reference: 'V-101' }, { keepsDraft: true });
  await saveFeatureForm(context, await openForm(), { reference: 'V-102' });

  await saveFeatureForm(context, await loadFeatureForm(context, lineForm.feature.id), {
    reference: 'V-101',
  });

  expect((await openForm()).initialInputs[0]).toBe('V-103');
});

test('the number of a deleted feature is not offered again', async () => {
  const { context, openForm } = await createFixture();
  const form = await openForm();
  await saveFeatureForm(context, form, { reference: 'V-101' });

  await deleteFeature(context, form.feature.id);

  expect((await openForm()).initialInputs[0]).toBe('V-102');
});

test('after an earlier number is typed, the sequence skips the numbers in use', async () => {
  const { context, openForm } = await createFixture();
  await saveFeatureForm(context, await openForm(), { reference: 'V-102' });
  await saveFeatureForm(context, await openForm(), { reference: 'V-103' });

  await saveFeatureForm(context, await openForm(), { reference: 'V-101' });

  expect((await openForm()).initialInputs[0]).toBe('V-104');
});

test('keepsDraft stores the values and leaves the feature a draft', async () => {
  const { context, openForm } = await createFixture();
  const form = await openForm();

  await saveFeatureForm(context, form, { depth: 2 }, { keepsDraft: true });

  expect((await loadFeatureForm(context, form.feature.id)).feature).toMatchObject({
    status: 'draft',
    attributes: { depth: 2 },
  });
});

test('after a kill, the form has the raw typed text and the feature its saved values', async () => {
  const { context, openForm } = await createFixture();
  const attributes = { reference: 'V-1', depth: 1 };
  const form = await openForm({ attributes });
  await storeFormInputs(context, form, [null, '2,']);

  const restoredForm = await loadFeatureForm(await context.reopen(), form.feature.id);

  expect(restoredForm).toMatchObject({ restoredInputs: [null, '2,'], feature: { attributes } });
});

test('the values of a feature stay in its form after its template is deleted', async () => {
  const { context, layer } = await createFixture();
  const attributes = { reference: 'V-1', depth: 1 };
  const featureId = await insertTestFeature(context, layer.id, { attributes });

  await context.database.write((transaction) =>
    deleteTemplateRow(transaction, layer.templateId ?? ''),
  );

  expect((await loadFeatureForm(context, featureId)).initialInputs).toEqual(['V-1', '1']);
});
