import { requireNativeModule } from 'expo';
import pLimit from 'p-limit';

import type { ByteConnection, ConnectionListener } from '@/platform/transports';

/** The Kotlin module in `modules/android-sockets`. A function that opens a socket returns its id. */
interface AndroidSocketsModule {
  connectTcp(host: string, port: number, usesTls: boolean, timeoutMs: number): Promise<number>;
  connectSerial(address: string): Promise<number>;
  listenSerial(serviceName: string): Promise<number>;
  /** Waits for a peer, and rejects once the server socket is closed. */
  acceptSerial(serverSocketId: number): Promise<number>;
  /** Waits for bytes, and rejects after the last byte of a closed connection. */
  readBytes(socketId: number): Promise<Uint8Array>;
  /** Calls that overlap have no order. */
  writeBytes(socketId: number, bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  closeSocket(socketId: number): Promise<void>;
}

/** Throws on iOS. */
export function getAndroidSockets(): AndroidSocketsModule {
  return requireNativeModule<AndroidSocketsModule>('AndroidSockets');
}

/** The system buffers bytes until they are read, so a peer that sends and leaves loses none. */
async function forwardBytes(socketId: number, listener: ConnectionListener): Promise<void> {
  const sockets = getAndroidSockets();
  const readChunk = (): Promise<Uint8Array | null> => sockets.readBytes(socketId).catch(() => null);
  try {
    for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
      listener.onData(chunk);
    }
  } finally {
    listener.onClose();
  }
}

export function openSocketConnection(
  socketId: number,
  listener: ConnectionListener,
): ByteConnection {
  const sockets = getAndroidSockets();
  const enqueue = pLimit(1);
  void forwardBytes(socketId, listener);
  return {
    write: (bytes) => enqueue(() => sockets.writeBytes(socketId, bytes)),
    close: () => sockets.closeSocket(socketId),
  };
}
