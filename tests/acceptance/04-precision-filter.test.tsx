import { screen } from '@testing-library/react-native';
import { openSurvey } from '@tests/support/openSurvey';
import { pressButton } from '@tests/support/renderApp';

import { colors } from '@/theme/colors';

test('samples at 3 m under a threshold of 1 m are rejected, with a red bar and an alert', async () => {
  const { app } = await openSurvey();

  await pressButton('Record point');
  await app.emitEpochs(9, { horizontalAccuracyM: 3 });

  expect(await screen.findByText('Waiting for better accuracy')).toBeOnTheScreen();
  expect(screen.getByLabelText('Samples: 0 min. 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rejected: 9')).toBeOnTheScreen();
  expect(screen.getByTestId('position-status-bar')).toHaveStyle({ backgroundColor: colors.danger });
  expect(app.platform.feedback.playedTones).toContain('accuracyLost');
});
