import { screen } from '@testing-library/react-native';
import { insertTestFeature, LAMBERT_93_ORIGIN } from '@tests/support/builders';
import { ACCENTED_TEXT } from '@tests/support/formatFiles';
import { openSurvey } from '@tests/support/openSurvey';
import { flushPendingWork, pressButton } from '@tests/support/renderApp';

test('exporting to GeoJSON writes a FeatureCollection with attributes and opens the share sheet', async () => {
  const attributes = { name: ACCENTED_TEXT, depth: 1.2 };
  const { app } = await openSurvey((context, { valves }) =>
    insertTestFeature(context, valves.id, { attributes }),
  );

  await pressButton('Export');
  await pressButton('Export 1 feature');
  await screen.findByText('Your file is ready');
  await flushPendingWork();

  const { sharedFiles } = app.platform.fileDialogs;
  expect(sharedFiles).toMatchObject([{ name: 'Test.geojson', mimeType: 'application/geo+json' }]);
  expect(JSON.parse(Buffer.from(sharedFiles[0].bytes).toString())).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: attributes,
        geometry: { type: 'Point', coordinates: LAMBERT_93_ORIGIN },
      },
    ],
  });
});
