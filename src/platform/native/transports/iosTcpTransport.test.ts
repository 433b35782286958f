import { createRecordingListener } from '@tests/support/byteStreams';
import { tcpModule } from '@tests/support/nativeTransportModules';
import { DeviceEventEmitter } from 'react-native';

import { createIosTcpTransport } from './iosTcpTransport';

function startConnecting(usesTls = false) {
  const listener = createRecordingListener();
  const connecting = createIosTcpTransport({ usesTls }).connect(
    'receiver.example:9001',
    listener,
    new AbortController().signal,
  );
  const [id] = tcpModule.connect.mock.lastCall;
  const emitEvent = (name: string, event = {}) => DeviceEventEmitter.emit(name, { id, ...event });
  return { listener, connecting, emitEvent };
}

async function connectSocket(usesTls = false) {
  const { listener, connecting, emitEvent } = startConnecting(usesTls);
  emitEvent('connect', { connection: {} });
  return { listener, emitEvent, connection: await connecting };
}

test('connects to the host and port with a timeout', async () => {
  await connectSocket();

  expect(tcpModule.connect.mock.lastCall.slice(1)).toMatchObject([
    'receiver.example',
    9001,
    { connectTimeout: 10_000 },
  ]);
});

test('starts TLS with the certificate check of the system', async () => {
  await connectSocket(true);

  expect(tcpModule.startTLS.mock.lastCall[1]).not.toHaveProperty('rejectUnauthorized');
});

test.each([false, true])('receives binary data unchanged with usesTls=%s', async (usesTls) => {
  const { listener, emitEvent } = await connectSocket(usesTls);

  emitEvent('data', { data: '0wD/' });

  expect(listener.receivedBytes).toEqual([0xd3, 0x00, 0xff]);
});

test('writes binary data unchanged', async () => {
  const { connection, emitEvent } = await connectSocket();

  const writing = connection.write(Uint8Array.of(0xd3, 0x00, 0xff));
  emitEvent('written', { msgId: 0 });
  await writing;

  expect(tcpModule.write.mock.lastCall[1]).toBe('0wD/');
});

test.each(['close', 'error'])(
  'reports the %s event of an open socket as a close',
  async (eventName) => {
    const { listener, emitEvent } = await connectSocket();

    emitEvent(eventName);

    expect(listener.onClose).toHaveBeenCalled();
  },
);

test('rejects a write after the peer has ended the stream', async () => {
  const { connection, emitEvent } = await connectSocket();

  emitEvent('end');

  await expect(connection.write(Uint8Array.of(0xd3))).rejects.toThrow('Socket is closed');
});

test('rejects a refused connection', async () => {
  const { connecting, emitEvent } = startConnecting();

  emitEvent('error', { error: 'ECONNREFUSED' });

  await expect(connecting).rejects.toMatchObject({ code: 'devices.errors.unreachable' });
});
