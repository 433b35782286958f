import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  flushPendingWork,
  pressButton,
  renderApp,
  type TestApp,
  typeText,
} from '@tests/support/renderApp';
import { Platform } from 'react-native';

async function openDevices(options?: Parameters<typeof renderApp>[0]): Promise<TestApp> {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Devices' }));
  return app;
}

async function chooseKind(kindName: string): Promise<void> {
  await pressButton('Add device');
  fireEvent.press(await screen.findByText(kindName));
  await flushPendingWork();
}

test('a receiver that the user picks from the scan shows its fix', async () => {
  const app = await openDevices();

  await chooseKind('GNSS receiver');
  fireEvent.press(await screen.findByText('RTK Rover 4F2A'));
  await pressButton('Cancel');
  await screen.findByText('Connected');
  await app.emitEpochs(1, { fixType: 'rtkFloat' });

  expect(await screen.findByText(/^RTK float/)).toBeOnTheScreen();
});

test('a new receiver asks for its antenna height', async () => {
  const app = await openDevices();
  await chooseKind('GNSS receiver');
  fireEvent.press(await screen.findByText('RTK Rover 4F2A'));

  await typeText('Height above the ground', '2');
  await pressButton('Save');

  expect(app.services.positioning.getState().source.antennaHeightM).toBe(2);
});

test('the scan starts by itself once Bluetooth is turned on', async () => {
  const app = await openDevices({ seed: ({ platform }) => platform.bluetooth.setState('off') });
  await chooseKind('GNSS receiver');
  await screen.findByText('Bluetooth is off');

  await act(async () => app.platform.bluetooth.setState('on'));

  expect(await screen.findByText('RTK Rover 4F2A')).toBeOnTheScreen();
});

test('denied Bluetooth offers the system settings', async () => {
  const app = await openDevices({ seed: ({ platform }) => platform.bluetooth.setState('denied') });
  await chooseKind('Rangefinder');

  await pressButton('Open settings');

  expect(app.platform.system.store.getState().appSettingsOpenCount).toBe(1);
});

test('the RD8100 is offered on Android, and its absence is explained on iOS', async () => {
  await openDevices();

  await chooseKind('Cable detector');

  const expectedText = Platform.OS === 'ios' ? /The RD8100 cannot connect/ : 'RD8100';
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an antenna height is saved from a number with a decimal comma', async () => {
  const app = await openDevices({ seed: connectSimulatedReceiver });
  fireEvent.press(await screen.findByText('Antenna height'));

  await typeText('Height above the ground', '1,85');
  await pressButton('Save');

  expect(app.services.positioning.getState().source.antennaHeightM).toBe(1.85);
});

test('an antenna height typed in centimetres is refused', async () => {
  await openDevices({ seed: connectSimulatedReceiver });
  fireEvent.press(await screen.findByText('Antenna height'));

  await typeText('Height above the ground', '185');
  await pressButton('Save');

  expect(screen.getByText(/Enter a height from 0 to 15/)).toBeOnTheScreen();
});

test('forgetting the only receiver returns to the empty list', async () => {
  await openDevices({ seed: connectSimulatedReceiver });
  fireEvent.press(await screen.findByText('RTK Rover 4F2A'));

  fireEvent.press(await screen.findByText('Forget this device'));
  await pressButton('Forget');

  expect(await screen.findByText('No device yet')).toBeOnTheScreen();
});
