import { screen } from '@testing-library/react-native';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';
import { readDrafts, readSavedFeatures } from '@tests/support/surveyFixture';

test('Record point explains a denied location permission and creates no feature', async () => {
  const { app, projectId, valves } = await openSurvey(({ platform }) =>
    platform.location.setAccess('denied'),
  );

  await pressButton('Record point');
  await app.emitEpochs(10);

  expect(await screen.findByText('Location permission needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(await readDrafts(app.services, projectId)).toEqual([]);
  expect(await readSavedFeatures(app.services, valves.id)).toEqual([]);
});
