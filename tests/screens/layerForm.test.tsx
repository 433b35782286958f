import { screen } from '@testing-library/react-native';
import { measurePoint, pressLast, renderAppWithForm } from '@tests/support/formScreens';
import { openProject, pressButton, typeText } from '@tests/support/renderApp';

async function saveFormWithTextField(label: string) {
  await pressButton('New form');
  await pressButton('Blank form');
  await pressButton('Add field');
  await pressButton('Text');
  await typeText('Label', label);
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByText(/ saved$/);
}

test('a form made from a layer becomes the form of that layer', async () => {
  const { app } = await renderAppWithForm([]);
  await openProject('Test');
  await pressButton('Layers');
  await pressButton('Valves');

  await saveFormWithTextField('Owner');
  await pressLast('button', 'Back');
  await pressLast('button', 'Back');
  await measurePoint(app);

  expect(await screen.findByLabelText('Owner')).toBeOnTheScreen();
});

test('a form made while creating a layer becomes the form of the new layer', async () => {
  const { app } = await renderAppWithForm([]);
  await openProject('Test');
  await pressButton('Active layer');
  await pressButton('New layer');
  await typeText('Name', 'Sightings');

  await saveFormWithTextField('Species');
  await pressButton('Create');
  await measurePoint(app);

  expect(await screen.findByLabelText('Species')).toBeOnTheScreen();
});
