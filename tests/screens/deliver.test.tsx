import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertTestFeature, LAMBERT_93_ORIGIN } from '@tests/support/builders';
import { listMapFeatures } from '@tests/support/nativeMap';
import { openSurvey } from '@tests/support/openSurvey';
import { flushPendingWork, pressButton, typeText } from '@tests/support/renderApp';

import { DEFAULT_CLASS_SETTINGS } from '@/domain/accuracyClass/classify';
import { editLayer } from '@/services/layers/layerCommands';

function openSurveyWithValve() {
  return openSurvey((context, { valves }) =>
    insertTestFeature(context, valves.id, { attributes: { name: 'V1' } }),
  );
}

test('a finding of the project check opens its feature and is circled on the map', async () => {
  await openSurveyWithValve();
  await pressButton('Export');
  await pressButton('Project check');
  await screen.findByText('Missing heights · 1');

  await pressButton(/V1/);

  await screen.findByLabelText('Zoom to feature');
  expect(listMapFeatures('marked-location')).toMatchObject([
    { geometry: { coordinates: LAMBERT_93_ORIGIN } },
  ]);
});

test('the report carries the typed client, and opens the share sheet', async () => {
  const { app } = await openSurveyWithValve();
  const { sharedFiles } = app.platform.fileDialogs;
  await pressButton('More');
  await pressButton('Survey report (PDF)');

  await typeText('Client', 'Ville de Brest');
  await pressButton('Create the report');

  await screen.findByText('Your report is ready');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(Buffer.from(sharedFiles[0].bytes).includes('<dd>Ville de Brest</dd>')).toBe(true);
  await flushPendingWork();
});

test('a class A limit above the class B limit is refused', async () => {
  await openSurvey();
  await pressButton('Layers');
  await pressButton(/^Pipes/);
  fireEvent.press(await screen.findByRole('switch', { name: /Classify vertices/ }));
  await pressButton(/Class A limit/);

  await typeText(/Uncertainty at 95/, '2');
  await pressButton('Save');

  expect(await screen.findByText(/below the class B limit/)).toBeOnTheScreen();
});

test('the recording panel shows the class of the live position', async () => {
  const { app } = await openSurvey((context, { pipes }) =>
    editLayer(context, pipes.id, {
      accuracyClassSettings: { ...DEFAULT_CLASS_SETTINGS, detectionUncertaintyM: 1 },
    }),
  );

  await pressButton('Line');
  await app.emitEpochs(1);

  expect(await screen.findByText('Class B')).toBeOnTheScreen();
});
