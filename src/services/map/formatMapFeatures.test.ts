import {
  buildMeasurement,
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { DEFAULT_CLASS_SETTINGS } from '@/domain/accuracyClass/classify';
import { accuracyClassColors } from '@/theme/accuracyClassColors';

import { loadLayerSources } from './layerSources';

test('a save sends the map only the saved line, as one section for each class', async () => {
  const context = await createTestContext();
  const { id: layerId } = await insertTestLayer(context, (await insertTestProject(context)).id);
  const vertices = [0.01, 0.01, 2].map((horizontalAccuracyM, x) =>
    buildVertex([x, 46, 30], { measurement: buildMeasurement({ horizontalAccuracyM }) }),
  );
  const coordinates = vertices.map((vertex) => vertex.coordinate);
  const line = { geometry: { type: 'LineString' as const, coordinates }, vertices };
  await insertTestFeature(context, layerId, line);
  const id = String(await insertTestFeature(context, layerId, line));
  const fieldKeys = { labelFieldKey: null, colorFieldKey: null };

  const { inlineText } = await loadLayerSources(
    context,
    { layerId, ...fieldKeys, classSettings: DEFAULT_CLASS_SETTINGS },
    { path: 'map.geojson', revision: 1 },
  );

  expect(JSON.parse(inlineText).features).toMatchObject([
    { properties: { id, color: accuracyClassColors.A } },
    { properties: { id, color: accuracyClassColors.C } },
  ]);
});

test('a value of a former multiple choice keeps its label and its colour', async () => {
  const context = await createTestContext();
  const { id: layerId } = await insertTestLayer(context, (await insertTestProject(context)).id);
  await insertTestFeature(context, layerId, { attributes: { defect: ['Lean'] } });
  const sourceKey = { layerId, labelFieldKey: 'defect', colorFieldKey: 'defect' };

  const { inlineText } = await loadLayerSources(context, sourceKey, null);

  expect(JSON.parse(inlineText).features).toMatchObject([
    { properties: { label: 'Lean', option: 'Lean' } },
  ]);
});
