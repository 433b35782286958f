import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText, waitForMap } from '@tests/support/renderApp';

async function createLambert93Project(): Promise<void> {
  await pressButton('Create');
  await typeText('Name', 'Test');
  await pressButton('Coordinate system');
  await typeText('Search', 'lambert 93');
  fireEvent.press(await screen.findByRole('radio', { name: 'Lambert 93' }));
  await pressButton('Save');
  await waitForMap();
}

test('saving a new Lambert 93 project opens its map', async () => {
  await renderApp();

  await createLambert93Project();

  expect(screen.getByText('Test')).toBeOnTheScreen();
  expect(screen.getByText('Lambert 93')).toBeOnTheScreen();
});

test('a new project is listed with 0 features', async () => {
  await renderApp();
  await createLambert93Project();

  await pressButton('Back');

  expect(await screen.findByText(/0 features/)).toBeOnTheScreen();
});
