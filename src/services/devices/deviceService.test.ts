import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { createFakeInstrument } from '@dev/fakes/createFakeInstrument';
import { createTestContext } from '@tests/support/createTestContext';

import type { DeviceKind, TransportKind } from '@/domain/devices/types';
import { AppError } from '@/domain/errors/AppError';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

async function connectInstrument(kind: DeviceKind, transport: TransportKind = 'serial') {
  const context = await createTestContext();
  const { transports } = context.platform;
  const instrument = createFakeInstrument({ name: 'Instrument', transport, address: 'A' });
  transports.addInstrument(instrument);
  const connectSpy = jest.spyOn(transports[transport], 'connect');
  const { id: deviceId } = await context.devices.addDevice({ ...instrument.endpoint, kind });
  await jest.advanceTimersByTimeAsync(0);
  const getState = () => context.devices.findDevice(deviceId)?.status.state;
  return { ...context, context, instrument, deviceId, connectSpy, getState };
}

test('retries a lost instrument every 5 s', async () => {
  const { instrument, connectSpy, getState } = await connectInstrument('rangefinder');
  connectSpy.mockClear();

  instrument.setPowered(false);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(connectSpy).toHaveBeenCalledTimes(3);
  expect(getState()).toBe('lost');
});

test('starts no attempt while one is pending', async () => {
  const { instrument, connectSpy } = await connectInstrument('rangefinder');
  connectSpy.mockClear().mockReturnValue(new Promise(() => undefined));

  instrument.dropConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectSpy).toHaveBeenCalledTimes(1);
});

test('retries on the data of another device when timers are suspended', async () => {
  const { context, instrument } = await connectInstrument('rangefinder');
  await connectSimulatedReceiver(context);
  instrument.dropConnection();
  await jest.advanceTimersByTimeAsync(0);

  jest.setSystemTime(Date.now() + 5000);
  context.platform.operator.emitEpochs();

  expect(instrument.store.getState().isConnected).toBe(true);
});

test.each([
  ['gnss', 'lost'],
  ['rangefinder', 'connected'],
] as const)('a silent %s is %s', async (kind, expectedState) => {
  const { instrument, getState } = await connectInstrument(kind);
  instrument.send('$');

  await jest.advanceTimersByTimeAsync(12_000);

  expect(getState()).toBe(expectedState);
});

test('does not retry a device that the user disconnected', async () => {
  const { devices, deviceId, instrument } = await connectInstrument('rangefinder');

  await devices.updateDevice(deviceId, { isEnabled: false });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(instrument.store.getState().isConnected).toBe(false);
});

test.each([
  [true, 'connected'],
  [false, 'disconnected'],
])('a device with isEnabled=%s is %s after a restart', async (isEnabled, expectedState) => {
  const { devices, deviceId, reopen } = await connectInstrument('rangefinder');
  await devices.updateDevice(deviceId, { isEnabled });

  const restarted = await reopen();
  await jest.advanceTimersByTimeAsync(0);

  expect(restarted.devices.findDevice(deviceId)?.status.state).toBe(expectedState);
});

test('closes a connection that opens after its device was forgotten', async () => {
  const { devices, deviceId, instrument, connectSpy } = await connectInstrument('rangefinder');
  const connection = { write: jest.fn(), close: jest.fn() };
  connectSpy.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 8000, connection)));
  instrument.dropConnection();
  await jest.advanceTimersByTimeAsync(6000);

  await devices.forgetDevice(deviceId);
  await jest.advanceTimersByTimeAsync(2000);

  expect(connection.close).toHaveBeenCalled();
});

test('does not repeat a refused Catalyst registration', async () => {
  const { instrument, connectSpy, getState } = await connectInstrument('gnss', 'catalyst');
  connectSpy
    .mockClear()
    .mockRejectedValue(new AppError('devices.errors.catalystRegistration', 'Refused'));

  instrument.dropConnection();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(connectSpy).toHaveBeenCalledTimes(1);
  expect(getState()).toBe('disconnected');
});

test('a locator that disconnects after each reading is accepted again at once', async () => {
  const { devices, platform, instrument, getState } = await connectInstrument(
    'detector',
    'serialServer',
  );
  const events: string[] = [];
  devices.subscribeToKind('detector', {
    onData: (_device, bytes) => events.push(Buffer.from(bytes).toString()),
    onEnd: () => events.push('end'),
  });

  for (const reading of ['first', 'second']) {
    platform.transports.connectToServer(instrument);
    instrument.send(reading);
    instrument.dropConnection();
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(events).toEqual(['first', 'end', 'second', 'end']);
  expect(getState()).toBe('listening');
});

test('a subscriber receives nothing from devices of another kind', async () => {
  const { devices, instrument } = await connectInstrument('rangefinder');
  const listener = { onData: jest.fn(), onEnd: jest.fn() };
  devices.subscribeToKind('gnss', listener);

  instrument.send('$PLTIT');

  expect(listener.onData).not.toHaveBeenCalled();
});

test('adding a known device again keeps its settings', async () => {
  const { devices, deviceId, instrument } = await connectInstrument('gnss');
  await devices.updateDevice(deviceId, { settings: { antennaHeightM: 2 } });

  await devices.addDevice({ ...instrument.endpoint, kind: 'gnss' });

  expect(devices.store.getState().devices).toMatchObject([{ settings: { antennaHeightM: 2 } }]);
});

test('the log holds exactly the last 64 KiB', async () => {
  const { devices, deviceId, instrument } = await connectInstrument('gasTracker');
  const lines = Array.from({ length: 40_000 }, (_, index) => `${index}\r\n`);

  lines.forEach((line) => instrument.send(line));

  expect(Buffer.from(devices.getLogBytes(deviceId)).toString()).toBe(lines.join('').slice(-65_536));
});
