import { buildProjectSettings } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';

import { listLayers } from '@/storage/layers/layerRepository';
import { listTemplates } from '@/storage/templates/templateRepository';

import { createProject } from './createProject';

test('a new project has three capture layers over OpenStreetMap, with the points active', async () => {
  const context = await createTestContext();

  const project = await createProject(context, buildProjectSettings());

  const layers = await context.database.read((session) => listLayers(session, project.id));
  expect(layers.map(({ name }) => name)).toEqual(['OpenStreetMap', 'Surfaces', 'Lines', 'Points']);
  expect(project.activeLayerId).toBe(layers[3]?.id);
});

test('a new project starts with the background chosen in the settings', async () => {
  const context = await createTestContext();
  context.preferences.store.setState({ defaultBackgroundId: 'cadastre' });

  const project = await createProject(context, buildProjectSettings());

  const layers = await context.database.read((session) => listLayers(session, project.id));
  expect(layers[0]).toMatchObject({ name: 'Cadastre', sourceType: 'cadastre' });
});

test('two new projects share one default template', async () => {
  const context = await createTestContext();

  await createProject(context, buildProjectSettings());
  await createProject(context, buildProjectSettings());

  expect(await context.database.read(listTemplates)).toHaveLength(1);
});
