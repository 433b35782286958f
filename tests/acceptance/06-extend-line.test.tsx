import { screen } from '@testing-library/react-native';
import { openSurvey, recordVertex } from '@tests/support/openSurvey';
import { pressButton, typeText } from '@tests/support/renderApp';

test('Extend by 10 m adds a third vertex and 10.00 m of length', async () => {
  const { app } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);
  await recordVertex(app, 3, 4);
  expect(screen.getByLabelText('Length: 5.00 m')).toBeOnTheScreen();

  await pressButton('Extend');
  await typeText('Distance', '10');
  await pressButton('Add');

  expect(screen.getByLabelText('Vertices: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length: 15.00 m')).toBeOnTheScreen();
});
