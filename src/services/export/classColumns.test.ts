import { insertTestFeature, insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { strFromU8, unzipSync } from 'fflate';

import { DEFAULT_CLASS_SETTINGS } from '@/domain/accuracyClass/classify';

import { exportLayers } from './exportLayers';
import { DEFAULT_EXPORT_SETTINGS } from './types';

test('exports the class of a feature, and the class and uncertainties of its vertex', async () => {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const layer = await insertTestLayer(context, project.id, {
    accuracyClassSettings: { ...DEFAULT_CLASS_SETTINGS, detectionUncertaintyM: 0 },
  });
  await insertTestFeature(context, layer.id, {
    geometry: { type: 'Point', coordinates: convertFromGridOffset(0, 0, 30) },
    attributes: { name: 'V1' },
  });

  const { path } = await exportLayers(context, {
    projectId: project.id,
    scopes: [{ layerId: layer.id }],
    settings: { ...DEFAULT_EXPORT_SETTINGS, includesVertexTable: true },
  });

  const files = Object.values(unzipSync(await context.platform.files.readBytes(path)));
  expect(files.map((bytes) => JSON.parse(strFromU8(bytes)).features[0].properties)).toMatchObject([
    { name: 'V1', acc_class: 'A' },
    { acc_class: 'A', u95_xy_m: 0.04, u95_z_m: 0.059 },
  ]);
});
