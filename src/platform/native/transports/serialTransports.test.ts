import { createRecordingListener } from '@tests/support/byteStreams';
import {
  ADDRESS,
  androidSocketsModule,
  flushPromises,
} from '@tests/support/nativeTransportModules';
import { PermissionsAndroid, Platform } from 'react-native';

import { createSerialClientTransport, createSerialServerTransport } from './serialTransports';

const SERVER_SOCKET_ID = 1;
const SOCKET_ID = 2;

const { signal } = new AbortController();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  androidSocketsModule.connectSerial.mockResolvedValue(SOCKET_ID);
  androidSocketsModule.listenSerial.mockResolvedValue(SERVER_SOCKET_ID);
  androidSocketsModule.acceptSerial.mockResolvedValue(SOCKET_ID);
});

function connectClient() {
  return createSerialClientTransport().connect(ADDRESS, createRecordingListener(), signal);
}

describe('the serial client', () => {
  test('reads from the socket of the instrument', async () => {
    await connectClient();

    expect(androidSocketsModule.readBytes).toHaveBeenCalledWith(SOCKET_ID);
  });

  test('reports a failed connection as unreachable', async () => {
    androidSocketsModule.connectSerial.mockRejectedValue(new Error('read failed'));

    await expect(connectClient()).rejects.toMatchObject({ code: 'devices.errors.unreachable' });
  });

  test('reports a missing permission', async () => {
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    await expect(connectClient()).rejects.toMatchObject({ code: 'devices.errors.bluetoothDenied' });
  });

  test('is unsupported on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await expect(connectClient()).rejects.toMatchObject({
      code: 'devices.errors.bluetoothUnsupported',
    });
  });
});

describe('the serial server', () => {
  test('delivers every packet of an instrument that has disconnected already', async () => {
    const listener = createRecordingListener();
    androidSocketsModule.readBytes
      .mockResolvedValueOnce(Buffer.from('$RD'))
      .mockResolvedValueOnce(Buffer.from('MRX'))
      .mockRejectedValueOnce(new Error('bt socket closed'));

    await createSerialServerTransport().connect('', listener, signal);
    await flushPromises();

    expect(String.fromCharCode(...listener.receivedBytes)).toBe('$RDMRX');
  });

  test('closes only the server socket once an instrument has connected', async () => {
    await createSerialServerTransport().connect('', createRecordingListener(), signal);

    expect(androidSocketsModule.closeSocket.mock.calls).toEqual([[SERVER_SOCKET_ID]]);
  });

  test('stops listening when the signal aborts', async () => {
    const abortController = new AbortController();
    androidSocketsModule.acceptSerial.mockReturnValue(new Promise(() => undefined));
    createSerialServerTransport().connect('', createRecordingListener(), abortController.signal);

    abortController.abort();
    await flushPromises();

    expect(androidSocketsModule.closeSocket).toHaveBeenCalledWith(SERVER_SOCKET_ID);
  });
});
