import { SIMULATED_GAS_TRACKER_ENDPOINT } from '@dev/fakes/createSimulatedGasTracker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertTestFeature } from '@tests/support/builders';
import { convertFromGridOffset, expectGridOffset } from '@tests/support/lambertGrid';
import { openSurvey, recordVertex } from '@tests/support/openSurvey';
import { flushPendingWork, pressButton, typeText } from '@tests/support/renderApp';
import { readDrafts } from '@tests/support/surveyFixture';

import { applyTypedDepth } from '@/domain/detector/depths';
import { createGasScale } from '@/domain/gas/gasReadings';
import { importGasReadings } from '@/services/gas/gasLayers';

test('a typed offset adds a vertex to a line', async () => {
  const { app, projectId } = await openSurvey();
  await pressButton('Record line');
  await pressButton('Offset');
  await app.emitEpochs(1, { coordinate: convertFromGridOffset(0, 0) });
  await pressButton('Type');

  await typeText(/^Horizontal distance/, '12,5');
  await typeText(/^Azimuth/, '0');
  fireEvent.press(screen.getByText('True north'));
  await app.emitEpochs(1);
  await pressButton('Apply');
  await pressButton('Accept');

  const [draft] = await readDrafts(app.services, projectId);
  // The scale factor of Lambert 93 is 0.99905109 at its origin.
  expectGridOffset(draft?.vertices[0]?.coordinate, 0, 12.48814);
});

test('a typed depth goes to the last vertex', async () => {
  const { app, projectId } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);

  await pressButton('More recording options');
  fireEvent.press(await screen.findByText('Depth at the last vertex'));
  await typeText('Network depth', '0,8');
  await pressButton('Save');

  expect(await readDrafts(app.services, projectId)).toMatchObject([
    { vertices: [{ reading: { depthM: 0.8, raw: null } }] },
  ]);
});

test('typing 0 clears the depth of the last vertex', async () => {
  const { app, projectId } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);
  await act(() => app.services.recording.setLastReading(applyTypedDepth(null, 0.8)));

  await pressButton('More recording options');
  fireEvent.press(await screen.findByText('Depth at the last vertex'));
  await typeText('Network depth', '0');
  await pressButton('Save');

  expect(await readDrafts(app.services, projectId)).toMatchObject([
    { vertices: [{ reading: { depthM: null } }] },
  ]);
});

test('a gas tracker raises its alarm on the map once its value is chosen', async () => {
  const { app } = await openSurvey(({ devices }) =>
    devices.addDevice({ ...SIMULATED_GAS_TRACKER_ENDPOINT, kind: 'gasTracker' }),
  );
  act(() => app.platform.gasTracker.sendValue(2));

  await pressButton('Set up the gas tracker');
  fireEvent.press(await screen.findByText('Value to record'));
  fireEvent.press(await screen.findByText('CH4=2 ppm'));
  await flushPendingWork();
  await pressButton('Back');
  await act(async () => app.platform.gasTracker.sendValue(120));

  expect(await screen.findByText('Alarm: 120 ppm')).toBeOnTheScreen();
});

test('a gas log is imported from the map menu', async () => {
  const { app } = await openSurvey();
  app.platform.fileDialogs.setNextPickedFiles([
    { name: 'leaks.csv', content: 'lon,lat,ppm\n3,46.5,2\n3.0001,46.5,80\n' },
  ]);

  await pressButton('More');
  fireEvent.press(await screen.findByText('Import gas readings'));
  await pressButton('Choose a CSV file');
  await pressButton('Import 2 readings');

  expect(await screen.findByText('2 readings imported')).toBeOnTheScreen();
});

test('an export includes the gas readings by default', async () => {
  await openSurvey(async (context, { projectId, valves }) => {
    await insertTestFeature(context, valves.id);
    const readings = [{ value: 2, coordinate: convertFromGridOffset(0, 0), timeMs: 0 }];
    await importGasReadings(context, {
      projectId,
      sourceName: 'Leaks',
      scale: createGasScale('ppm'),
      readings,
    });
  });

  await pressButton('Export');

  expect(await screen.findByText('Export 2 features')).toBeOnTheScreen();
});
