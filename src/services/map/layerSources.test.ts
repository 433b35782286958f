import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { ensureString } from 'ensure-string';

import { deleteFeature } from '@/services/features/deleteFeature';
import type { ServiceContext } from '@/services/ServiceContext';
import { createImportedRows, insertImportedRows } from '@/storage/features/bulkFeatures';
import { recordBulkChange, recordFeatureChange } from '@/storage/features/revisionRepository';

import {
  type LayerFile,
  loadLayerSources,
  MAX_INLINE_FEATURE_COUNT,
  prepareLayerFile,
} from './layerSources';

const LARGE_FEATURE_COUNT = 2500;

async function createLayerWithPoints(featureCount: number) {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const { id: layerId } = await insertTestLayer(context, project.id);
  const feature = {
    geometry: { type: 'Point', coordinates: [3, 46] },
    attributes: {},
    color: null,
  };
  await context.database.write((transaction) =>
    insertImportedRows(transaction, layerId, createImportedRows(Array(featureCount).fill(feature))),
  );
  return { context, layerId, sourceKey: { layerId, labelFieldKey: null, colorFieldKey: null } };
}

function listProperties(collectionText: string): unknown[] {
  const collection: GeoJSON.FeatureCollection = JSON.parse(collectionText);
  return collection.features.map((feature) => feature.properties);
}

async function readFileText({ platform }: ServiceContext, file: LayerFile | null) {
  return ensureString(await platform.files.readBytes(file?.path ?? ''));
}

test('draws a small layer without a file', async () => {
  const { context, sourceKey } = await createLayerWithPoints(2);

  const sources = await loadLayerSources(
    context,
    sourceKey,
    await prepareLayerFile(context, sourceKey),
  );

  expect(sources.fileUri).toBeNull();
  expect(listProperties(sources.inlineText)).toEqual([{ id: '1' }, { id: '2' }]);
});

test('leaves out drafts', async () => {
  const { context, layerId, sourceKey } = await createLayerWithPoints(0);
  await insertTestFeature(context, layerId, { status: 'draft' });

  const sources = await loadLayerSources(context, sourceKey, null);

  expect(listProperties(sources.inlineText)).toEqual([]);
});

test('carries the label, option and CAD colour, whatever characters they hold', async () => {
  const { context, layerId } = await createLayerWithPoints(0);
  const attributes = { 'N° "a.b"': 'Œil "1"\\\n', state: 'Usé', comment: 'unused' };
  await insertTestFeature(context, layerId, { attributes, color: '#FF0000' });

  const sources = await loadLayerSources(
    context,
    { layerId, labelFieldKey: 'N° "a.b"', colorFieldKey: 'state' },
    null,
  );

  expect(listProperties(sources.inlineText)).toEqual([
    { id: '1', label: 'Œil "1"\\\n', option: 'Usé', color: '#FF0000' },
  ]);
});

test('writes every feature of a large layer to its file', async () => {
  const { context, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);

  const file = await prepareLayerFile(context, sourceKey);

  expect(listProperties(await readFileText(context, file))).toHaveLength(LARGE_FEATURE_COUNT);
});

test('sends only the new feature to the map after a save', async () => {
  const { context, layerId, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);
  await prepareLayerFile(context, sourceKey);
  await insertTestFeature(context, layerId);

  const sources = await loadLayerSources(
    context,
    sourceKey,
    await prepareLayerFile(context, sourceKey),
  );

  expect(listProperties(sources.inlineText)).toEqual([{ id: '2501' }]);
});

test('hides a deleted feature that the file still holds', async () => {
  const { context, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);
  const file = await prepareLayerFile(context, sourceKey);
  await deleteFeature(context, 7);

  const sources = await loadLayerSources(context, sourceKey, file);

  expect(sources.outdatedIds).toEqual([7]);
  expect(listProperties(sources.inlineText)).toEqual([]);
});

test('reuses the file on disk without writing again', async () => {
  const { context, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);
  const file = await prepareLayerFile(context, sourceKey);
  context.platform.writeFaults.failWrites();

  expect(await prepareLayerFile(context, sourceKey)).toEqual(file);
});

test('writes a new file after a bulk change', async () => {
  const { context, layerId, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);
  const file = await prepareLayerFile(context, sourceKey);
  await context.database.write((transaction) => recordBulkChange(transaction, layerId));

  expect((await prepareLayerFile(context, sourceKey))?.path).not.toBe(file?.path);
});

test('merges the edits into a new file once they are too many', async () => {
  const { context, layerId, sourceKey } = await createLayerWithPoints(LARGE_FEATURE_COUNT);
  await prepareLayerFile(context, sourceKey);
  await context.database.write(async (transaction) => {
    for (let featureId = 1; featureId <= MAX_INLINE_FEATURE_COUNT + 1; featureId++) {
      await recordFeatureChange(transaction, layerId, featureId);
    }
  });

  const sources = await loadLayerSources(
    context,
    sourceKey,
    await prepareLayerFile(context, sourceKey),
  );

  expect(sources.outdatedIds).toEqual([]);
});
