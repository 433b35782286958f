import { screen } from '@testing-library/react-native';

import { openSurvey } from '@tests/support/openSurvey';
import { openProject, pressButton } from '@tests/support/renderApp';

test('after a kill, the map offers to resume the track and then shows that it runs', async () => {
  const { app, project } = await openSurvey();
  await pressButton('Track log');
  await pressButton('Start logging');
  await app.emitEpochs(6);

  await app.restart();
  await openProject(project.name);
  await pressButton('Resume');

  expect(await screen.findByLabelText('Track log, logging')).toBeOnTheScreen();
});
