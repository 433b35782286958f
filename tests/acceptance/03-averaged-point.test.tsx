import { screen } from '@testing-library/react-native';
import { convertFromGridOffset, expectGridOffset } from '@tests/support/lambertGrid';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';
import { readSavedFeatures } from '@tests/support/surveyFixture';

test('a point stopped after 10 samples shows its standard deviation and saves 10 samples', async () => {
  const { app, valves } = await openSurvey();

  await pressButton('Record point');
  // Two equal groups 16 mm apart are each 8 mm from their mean.
  await app.emitEpochs(5, { horizontalAccuracyM: 0.02, coordinate: convertFromGridOffset(0, 0) });
  await app.emitEpochs(5, { coordinate: convertFromGridOffset(0.016, 0) });
  await pressButton('Stop');
  await app.emitEpochs(3, { coordinate: convertFromGridOffset(50, 0) });
  expect(screen.getByLabelText('Std. deviation: 0.008 m')).toBeOnTheScreen();
  await pressButton('Accept');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Record point' });

  const [point] = await readSavedFeatures(app.services, valves.id);
  expect(point?.vertices).toMatchObject([{ measurement: { sampleCount: 10 } }]);
  expectGridOffset(point?.vertices[0]?.coordinate, 0.008, 0);
});
