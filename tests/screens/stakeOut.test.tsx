import { screen } from '@testing-library/react-native';

import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton, type TestApp, typeText } from '@tests/support/renderApp';

/** Opens the guidance to a typed target 4 m east and 3 m north of the origin of Lambert 93. */
async function openGuidance(): Promise<TestApp> {
  const { app } = await openSurvey();
  await pressButton('Stake out');
  await pressButton('Coordinates');
  await typeText('X', '700004');
  await typeText('Y', '6600003');
  await pressButton('Add');
  await screen.findByText('Mark staked');
  return app;
}

test('the approach and the entry into the tolerance each play a tone and a haptic', async () => {
  const app = await openGuidance();

  for (const northM of [0, 2.5, 2.95]) {
    await app.emitEpochs(1, { coordinate: convertFromGridOffset(4, northM) });
  }

  expect(app.platform.feedback.playedTones).toEqual(['approach', 'arrival']);
  expect(app.platform.feedback.playedHaptics).toEqual(['selection', 'success']);
});

test('an accuracy worse than the tolerance is stated beside the green arrow', async () => {
  const app = await openGuidance();

  await app.emitEpochs(1, { coordinate: convertFromGridOffset(4, 2.95), horizontalAccuracyM: 0.5 });

  expect(await screen.findByLabelText('Green arrow, within tolerance')).toBeOnTheScreen();
  expect(
    screen.getByText('The accuracy of 0.500 m is worse than the tolerance.'),
  ).toBeOnTheScreen();
});
