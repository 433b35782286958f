import { Platform } from 'react-native';

import { assertBluetoothOn } from '@/platform/assertBluetoothOn';
import type { ByteTransport } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

import { getAndroidSockets, openSocketConnection } from './androidSockets';
import { getBluetoothState } from './bluetoothAccess';
import { createUnreachableError } from './createUnreachableError';

/** `openSocket` returns the id of a connected socket. */
function createSerialTransport(
  openSocket: (address: string, signal: AbortSignal) => Promise<number>,
): ByteTransport {
  return {
    async connect(address, listener, signal) {
      assertBluetoothOn(Platform.OS === 'android' ? await getBluetoothState() : 'unsupported');
      try {
        return openSocketConnection(await openSocket(address, signal), listener);
      } catch (error) {
        throw createUnreachableError(address, error);
      }
    },
  };
}

async function acceptInstrument(signal: AbortSignal): Promise<number> {
  const sockets = getAndroidSockets();
  const serverSocketId = await sockets.listenSerial('Jalon');
  void waitForAbort(signal).then(() => sockets.closeSocket(serverSocketId));
  try {
    return await sockets.acceptSerial(serverSocketId);
  } finally {
    await sockets.closeSocket(serverSocketId);
  }
}

export function createSerialClientTransport(): ByteTransport {
  return createSerialTransport((address) => getAndroidSockets().connectSerial(address));
}

export function createSerialServerTransport(): ByteTransport {
  return createSerialTransport((_address, signal) => acceptInstrument(signal));
}
