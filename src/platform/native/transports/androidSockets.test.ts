import { createRecordingListener } from '@tests/support/byteStreams';
import { androidSocketsModule, flushPromises } from '@tests/support/nativeTransportModules';

import { openSocketConnection } from './androidSockets';
import { createAndroidTcpTransport } from './androidTcpTransport';

const SOCKET_ID = 7;

function connectToCaster(usesTls: boolean) {
  const { signal } = new AbortController();
  const transport = createAndroidTcpTransport({ usesTls });
  return transport.connect('caster.example:443', createRecordingListener(), signal);
}

test('reports a failed read as a close', async () => {
  const listener = createRecordingListener();
  androidSocketsModule.readBytes.mockRejectedValue(new Error('Connection reset'));

  openSocketConnection(SOCKET_ID, listener);
  await flushPromises();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('starts a write only after the previous one has completed', async () => {
  androidSocketsModule.writeBytes.mockReturnValue(new Promise(() => undefined));
  const connection = openSocketConnection(SOCKET_ID, createRecordingListener());

  connection.write(Uint8Array.of(1));
  connection.write(Uint8Array.of(2));
  await flushPromises();

  expect(androidSocketsModule.writeBytes.mock.calls).toEqual([[SOCKET_ID, Uint8Array.of(1)]]);
});

test.each([false, true])('connects to the host and port with usesTls=%s', async (usesTls) => {
  await connectToCaster(usesTls);

  expect(androidSocketsModule.connectTcp).toHaveBeenCalledWith(
    'caster.example',
    443,
    usesTls,
    10_000,
  );
});

test('reports a refused certificate as unreachable', async () => {
  androidSocketsModule.connectTcp.mockRejectedValue(new Error('SSLHandshakeException'));

  await expect(connectToCaster(true)).rejects.toMatchObject({ code: 'devices.errors.unreachable' });
});
