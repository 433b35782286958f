import { fireEvent, screen } from '@testing-library/react-native';
import { insertTestProject } from '@tests/support/builders';
import { pressButton, renderApp, typeText } from '@tests/support/renderApp';

function renderProjects(...names: string[]) {
  return renderApp({
    seed: (context) => Promise.all(names.map((name) => insertTestProject(context, { name }))),
  });
}

test('searches projects without regard to case and accents', async () => {
  await renderProjects('Marais de Brière', 'Quai Est');

  await pressButton('Search');
  await typeText('Search projects', 'BRIERE');

  expect(screen.getAllByLabelText(/^Options for/)).toEqual([
    screen.getByLabelText('Options for Marais de Brière'),
  ]);
});

test('renames a project', async () => {
  await renderProjects('Quai Est');

  await pressButton('Options for Quai Est');
  await pressButton('Rename');
  await typeText('Name', ' Quai Ouest ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Quai Ouest' })).toBeOnTheScreen();
});

test('duplicates a project', async () => {
  await renderProjects('Quai Est');

  await pressButton('Options for Quai Est');
  await pressButton('Duplicate');

  expect(await screen.findByText('Quai Est (2)')).toBeOnTheScreen();
});

test('does not delete a project until its whole name is typed', async () => {
  await renderProjects('Quai Est');

  await pressButton('Options for Quai Est');
  await pressButton('Delete');
  await typeText('Type “Quai Est” to confirm', 'Quai');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('deletes a project once its name is typed', async () => {
  await renderProjects('Quai Est');

  await pressButton('Options for Quai Est');
  await pressButton('Delete');
  await typeText('Type “Quai Est” to confirm', 'Quai Est');
  await pressButton('Delete');

  expect(await screen.findByText('No project yet')).toBeOnTheScreen();
});

test('shows when a project was last backed up', async () => {
  await renderProjects('Quai Est');

  for (const label of [
    'Options for Quai Est',
    'Back up project',
    'Create project file',
    'Share',
    'Options for Quai Est',
  ]) {
    await pressButton(label);
  }

  expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const app = await renderProjects();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));
  await screen.findByText('Langue');

  await app.restart();

  expect(await screen.findByText('Aucun projet')).toBeOnTheScreen();
});
