import { createRecordingListener } from '@tests/support/byteStreams';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { createCatalystTransport } from './catalystTransport';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

async function connectCatalyst(
  applicationId?: string,
  firstEvent: 'onopen' | 'onclose' = 'onopen',
) {
  const socket = { url: '', onopen: jest.fn(), onclose: jest.fn(), onmessage: jest.fn() };
  globalThis.WebSocket = jest.fn((url) => {
    setTimeout(() => socket[firstEvent](), 0);
    return Object.assign(socket, { url });
  }) as never;
  const listener = createRecordingListener();
  await createCatalystTransport(applicationId).connect('', listener, new AbortController().signal);
  return { socket, listener };
}

test('reads the V1 WebSocket without an application id', async () => {
  const { socket, listener } = await connectCatalyst();

  socket.onmessage({ data: '{}' });

  expect(socket.url).toBe('ws://127.0.0.1:9635/');
  expect(String.fromCharCode(...listener.receivedBytes)).toBe('{}');
});

test('reports a close', async () => {
  const { socket, listener } = await connectCatalyst();

  socket.onclose();

  expect(listener.onClose).toHaveBeenCalled();
});

test('names Trimble Mobile Manager when nothing listens', async () => {
  await expect(connectCatalyst(undefined, 'onclose')).rejects.toMatchObject({
    code: 'devices.errors.catalystUnreachable',
  });
});

test('uses the V2 port that an Android registration returns', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockResolvedValue({
    resultCode: -1,
    extra: { registrationResult: 'OK', locationV2Port: 9651 },
  });

  const { socket } = await connectCatalyst('application-id');

  expect(startActivityAsync).toHaveBeenCalledWith('com.trimble.tmm.REGISTER', {
    extra: { applicationID: 'application-id' },
  });
  expect(socket.url).toBe('ws://127.0.0.1:9651/');
});

test('uses the V2 port that an iOS registration returns', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const subscribeSpy = jest.spyOn(Linking, 'addEventListener');
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => {
    const { returl } = JSON.parse(atob(url.replace('tmmregister://?', '')));
    subscribeSpy.mock.lastCall?.[1]({
      url: `${returl}?${btoa('{"registrationResult":"OK","locationV2Port":"9652"}')}`,
    });
  });

  const { socket } = await connectCatalyst('application-id');

  expect(socket.url).toBe('ws://127.0.0.1:9652/');
});

test('fails when the registration is refused', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

  await expect(connectCatalyst('application-id')).rejects.toMatchObject({
    code: 'devices.errors.catalystRegistration',
  });
});
