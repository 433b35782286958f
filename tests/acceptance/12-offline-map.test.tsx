import { screen, waitFor } from '@testing-library/react-native';
import { buildProjectSettings, LAMBERT_93_ORIGIN } from '@tests/support/builders';
import { formatFeatureCollection, importTestFile } from '@tests/support/formatFiles';
import { listMapFeatures } from '@tests/support/nativeMap';
import { openProject, renderApp } from '@tests/support/renderApp';

import { createProject } from '@/services/projects/createProject';

test('with no network, a local GeoJSON layer renders and OpenStreetMap has an offline chip', async () => {
  const geometry = { type: 'Point', coordinates: LAMBERT_93_ORIGIN };
  let layerId;
  await renderApp({
    async seed(context) {
      const project = await createProject(context, buildProjectSettings({ name: 'Test' }));
      const contents = { 'trees.geojson': formatFeatureCollection([{ geometry }]) };
      [layerId] = (await importTestFile(context, project.id, contents)).layerIds;
      context.platform.network.setOnline(false);
    },
  });

  await openProject('Test');

  await waitFor(() => expect(listMapFeatures(layerId)).toMatchObject([{ geometry }]));
  expect(screen.getByText('OpenStreetMap: offline')).toBeOnTheScreen();
});
