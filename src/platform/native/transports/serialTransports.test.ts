import { createRecordingListener } from '@tests/support/byteStreams';
import { ADDRESS, classicModule, flushPromises } from '@tests/support/nativeTransportModules';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { createSerialClientTransport, createSerialServerTransport } from './serialTransports';

const { signal } = new AbortController();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  classicModule.connectToDevice.mockResolvedValue({ address: ADDRESS });
  classicModule.accept.mockResolvedValue({ address: ADDRESS });
  classicModule.isDeviceConnected.mockResolvedValue(true);
});

async function connectClient() {
  const listener = createRecordingListener();
  const connection = await createSerialClientTransport().connect(ADDRESS, listener, signal);
  return { listener, connection };
}

describe('the serial client', () => {
  test('receives binary data unchanged', async () => {
    const { listener } = await connectClient();

    DeviceEventEmitter.emit(`DEVICE_READ@${ADDRESS}`, { data: '\x00\n\x80\xff' });

    expect(classicModule.connectToDevice).toHaveBeenCalledWith(ADDRESS, {
      delimiter: '',
      charset: 'ISO-8859-1',
    });
    expect(listener.receivedBytes).toEqual([0x00, 0x0a, 0x80, 0xff]);
  });

  test('writes binary data unchanged', async () => {
    const { connection } = await connectClient();

    await connection.write(Uint8Array.of(0xd3, 0x00, 0xff));

    expect(classicModule.writeToDevice).toHaveBeenCalledWith(ADDRESS, '0wD/');
  });

  test.each([
    ['the socket closes', `DEVICE_DISCONNECTED@${ADDRESS}`, ADDRESS, 1],
    ['the radio link drops', 'DEVICE_DISCONNECTED', ADDRESS, 1],
    ['another device disconnects', 'DEVICE_DISCONNECTED', '02:00:00:00:00:02', 0],
  ])(
    'judges whether it is closed when %s',
    async (_cause, eventName, address, expectedCallCount) => {
      const { listener } = await connectClient();

      DeviceEventEmitter.emit(eventName, { device: { address } });

      expect(listener.onClose).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('closes without an error after the link has dropped', async () => {
    const { connection } = await connectClient();
    classicModule.disconnectFromDevice.mockRejectedValue(new Error('NOT_CURRENTLY_CONNECTED'));

    await expect(connection.close()).resolves.toBeUndefined();
  });

  test('never calls the library without the permission, which would crash it', async () => {
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    await expect(connectClient()).rejects.toMatchObject({ code: 'devices.errors.bluetoothDenied' });
    expect(classicModule.connectToDevice).not.toHaveBeenCalled();
  });

  test('is unsupported on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await expect(connectClient()).rejects.toMatchObject({
      code: 'devices.errors.bluetoothUnsupported',
    });
  });
});

describe('the serial server', () => {
  test('delivers the bytes that arrived before its subscription first', async () => {
    const listener = createRecordingListener();
    classicModule.readFromDevice.mockImplementation(async () => {
      DeviceEventEmitter.emit(`DEVICE_READ@${ADDRESS}`, { data: 'MRX' });
      return '$RD';
    });

    await createSerialServerTransport().connect('', listener, signal);

    expect(String.fromCharCode(...listener.receivedBytes)).toBe('$RDMRX');
  });

  test('takes over an abandoned accept without cancelling it', async () => {
    let acceptDevice = (_device: object): void => undefined;
    classicModule.accept.mockReturnValue(new Promise((resolve) => (acceptDevice = resolve)));
    const transport = createSerialServerTransport();
    const firstAttempt = new AbortController();
    const abandoned = transport.connect('', createRecordingListener(), firstAttempt.signal);
    await flushPromises();
    classicModule.cancelAccept.mockClear();
    firstAttempt.abort();
    await expect(abandoned).rejects.toThrow();

    const connecting = transport.connect('', createRecordingListener(), signal);
    await flushPromises();
    acceptDevice({ address: ADDRESS });
    await connecting;

    expect(classicModule.accept).toHaveBeenCalledTimes(1);
    expect(classicModule.cancelAccept).not.toHaveBeenCalled();
  });
});
