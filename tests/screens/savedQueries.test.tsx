import { screen } from '@testing-library/react-native';

import { buildField } from '@tests/support/formBuilders';
import { renderAppWithForm } from '@tests/support/formScreens';
import { openProject, pressButton, typeText } from '@tests/support/renderApp';

test('a saved query runs again after a restart', async () => {
  const { app } = await renderAppWithForm(
    [buildField('Street', 'text')],
    [{ street: 'Allée Verte' }, { street: 'Rue Haute' }],
  );
  await openProject('Test');
  await pressButton('Query');
  await typeText('Value', 'allee verte');
  await pressButton('Saved queries');
  await pressButton('Save this query');
  await typeText('Name', 'Green lane');
  await pressButton('Save');

  await app.restart();
  await openProject('Test');
  await pressButton('Query');
  await pressButton('Saved queries');
  await pressButton('Green lane');

  expect(await screen.findByText('1 match out of 2')).toBeOnTheScreen();
});
