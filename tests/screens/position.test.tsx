import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProjectSettings } from '@tests/support/builders';
import { openProject, pressButton, renderApp, type TestApp } from '@tests/support/renderApp';

import { createProject } from '@/services/projects/createProject';

async function openMapWithReceiver(): Promise<TestApp> {
  const app = await renderApp({
    async seed(context) {
      await createProject(
        context,
        buildProjectSettings({ name: 'Test', crsCode: 'EPSG:2154', geoidId: 'RAF20' }),
      );
      await connectSimulatedReceiver(context);
    },
  });
  await openProject('Test');
  return app;
}

test('the status bar shows the coordinates that Centipede publishes for its example', async () => {
  const app = await openMapWithReceiver();

  await app.emitEpochs(1, {
    coordinate: [-1.024687261, 45.988773737],
    ellipsoidalHeightM: 49.81495,
  });

  expect(await screen.findByText('X 388 588.92')).toBeOnTheScreen();
  expect(screen.getByText('Y 6 551 165.15')).toBeOnTheScreen();
  expect(screen.getByText(/^Z 3\.05 .*IGN69/)).toBeOnTheScreen();
});

test('a position outside the area of the coordinate system is flagged', async () => {
  const app = await openMapWithReceiver();

  await app.emitEpochs(1, { coordinate: [13.4, 52.52] });

  expect(await screen.findByText('Outside the area of Lambert 93')).toBeOnTheScreen();
});

test('after a receiver is lost, the user can switch to the phone from the status bar', async () => {
  const app = await openMapWithReceiver();
  await act(async () => app.platform.receiver.setPowered(false));
  await screen.findByText('Connection lost: RTK Rover 4F2A');

  fireEvent.press(await screen.findByText('Receiver lost'));
  await pressButton('Use phone GPS');

  expect(app.services.positioning.getState().source.name).toBe('Phone GPS');
});
