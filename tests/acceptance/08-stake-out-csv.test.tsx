import { screen } from '@testing-library/react-native';

import { openSurvey } from '@tests/support/openSurvey';
import { flushPendingWork, pressButton } from '@tests/support/renderApp';

test('a CSV of 3 targets with one malformed Y loads 2 targets and lists 1 row error', async () => {
  const { app } = await openSurvey();
  const content = 'name,X,Y\nB1,700001,6600001\nB2,700002,66OOOO2\nB3,700003,6600003\n';
  app.platform.fileDialogs.setNextPickedFiles([{ name: 'targets.csv', content }]);

  await pressButton('Stake out');
  await pressButton('Import CSV');

  expect(await screen.findByText('1 row is skipped: Y is not a number')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 · 66OOOO2')).toBeOnTheScreen();

  await pressButton('Import 2 targets');
  await flushPendingWork();

  expect(await screen.findByText('0 of 2 staked')).toBeOnTheScreen();
});
