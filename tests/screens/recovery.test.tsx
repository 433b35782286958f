import { act, screen } from '@testing-library/react-native';
import {
  corruptHeader,
  corruptTable,
  installCompleteProject,
  queryClosedDatabase,
} from '@tests/faults/support/databaseDamage';
import { createAppPlatform } from '@tests/support/createAppPlatform';
import { openSurvey, recordVertex } from '@tests/support/openSurvey';
import { flushPendingWork, mountApp, openProject, pressButton } from '@tests/support/renderApp';

import { AppProviders } from '@/app/AppProviders';

async function mountDamagedApp(damage: typeof corruptHeader) {
  const platform = createAppPlatform();
  await installCompleteProject(platform);
  await damage(platform);
  mountApp(platform);
  return platform;
}

test('offers to share a corrupt database', async () => {
  const { fileDialogs } = await mountDamagedApp(corruptHeader);
  await screen.findByText(/cannot read its data file/);

  await pressButton('Share the data file');

  expect(fileDialogs.sharedFiles.map((file) => file.name)).toEqual(['jalon.db']);
});

test('asks for an update when the database is from a newer version', async () => {
  await mountDamagedApp((platform) => queryClosedDatabase(platform, 'PRAGMA user_version = 999'));

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

test('reports damage that a later read finds, and lists the projects again after Retry', async () => {
  await mountDamagedApp((platform) => corruptTable(platform, 'stake_targets'));
  await screen.findByText('Réseau / eau');
  await flushPendingWork();
  const { database } = screen.UNSAFE_getByType(AppProviders).props.services;

  await act(() =>
    Promise.allSettled([database.read(({ query }) => query('SELECT * FROM stake_targets', []))]),
  );
  await screen.findByText(/data file is damaged/);
  await pressButton('Retry');
  await flushPendingWork();

  expect(await screen.findByText('Réseau / eau')).toBeOnTheScreen();
});

test('offers to resume an open line after a rendering error', async () => {
  const { app, project } = await openSurvey();
  await pressButton('Record line');
  await recordVertex(app, 0, 0);
  await recordVertex(app, 12, 0);
  const { store } = app.services.positioning;
  const validState = store.getState();
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await act(async () => store.setState({ source: undefined }));
  consoleError.mockRestore();
  store.setState(validState);

  await pressButton('Back to projects');
  await openProject(project.name);
  await pressButton('Resume');

  expect(await screen.findByLabelText('Length: 12.00 m')).toBeOnTheScreen();
});
