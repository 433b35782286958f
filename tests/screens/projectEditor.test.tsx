import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '@tests/support/renderApp';

test('an invalid threshold shows its range beside the field', async () => {
  await renderApp();
  await pressButton('Create');

  await typeText('Precision threshold', '0');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 0.005 to 1000.')).toBeOnTheScreen();
});

test('a failed save keeps the editor open with what was typed', async () => {
  const app = await renderApp();
  await pressButton('Create');
  await typeText('Name', 'Quai Saint-Vincent');

  app.platform.writeFaults.failWrites();
  await pressButton('Save');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quai Saint-Vincent');
});

test('a CRS added from a PROJ string is selected under its name', async () => {
  await renderApp();
  await pressButton('Create');
  await pressButton('Coordinate system');
  await pressButton('Add a system');

  await typeText('Definition', '+proj=tmerc +lat_0=45 +lon_0=4.8 +ellps=GRS80');
  await typeText('Name of the system', 'Site grid');
  await pressButton('Add');

  expect(await screen.findByText('Site grid')).toBeOnTheScreen();
});
