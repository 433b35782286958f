import { screen } from '@testing-library/react-native';
import { insertTestProject } from '@tests/support/builders';
import { renderApp } from '@tests/support/renderApp';

test('hides the splash screen once the app has started', async () => {
  const app = await renderApp();

  expect(app.platform.system.store.getState().isSplashScreenVisible).toBe(false);
});

test('lists the stored projects after a restart', async () => {
  const app = await renderApp({
    seed: (context) => insertTestProject(context, { name: 'Quai Est' }),
  });

  await app.restart();

  expect(await screen.findByText('Quai Est')).toBeOnTheScreen();
});
