import { screen } from '@testing-library/react-native';

import { buildField } from '@tests/support/formBuilders';
import {
  type FormApp,
  measurePoint,
  openNewPointForm,
  pressLast,
  renderAppWithForm,
} from '@tests/support/formScreens';
import { openProject, pressButton, typeText } from '@tests/support/renderApp';
import { readSavedFeatures } from '@tests/support/surveyFixture';

async function expectRefusalOf150({ app, layer }: FormApp): Promise<void> {
  await typeText('Opening', '150');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  expect(await readSavedFeatures(app.services, layer.id)).toEqual([]);
}

test('150 in a required number from 0 to 100 shows an error and is not saved', async () => {
  const field = buildField('Opening', 'number', { required: true, min: 0, max: 100 });

  await expectRefusalOf150(await openNewPointForm([field]));
});

test('a template made in the editor enforces its limits too', async () => {
  const formApp = await renderAppWithForm([]);
  await pressLast('tab', 'Forms');
  await pressButton('New form');
  await pressButton('Blank form');
  await typeText('Name', 'Inspection');
  await pressButton('Add field');
  await pressButton('Number');
  await typeText('Label', 'Opening');
  await typeText('Minimum', '0');
  await typeText('Maximum', '100');
  await pressLast('switch', 'Required');
  await pressButton('Done');
  await pressLast('checkbox', 'Valves');
  await pressButton('Save');
  await pressLast('tab', 'Projects');
  await openProject('Test');
  await measurePoint(formApp.app);

  await expectRefusalOf150(formApp);
});
