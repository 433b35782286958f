import TcpSocket from 'react-native-tcp-socket';

import { parseTcpAddress } from '@/domain/devices/endpoints';
import type { ByteTransport } from '@/platform/transports';

import { CONNECT_TIMEOUT_MS } from './connectTimeout';
import { createUnreachableError } from './createUnreachableError';

export function createIosTcpTransport({ usesTls }: { usesTls: boolean }): ByteTransport {
  return {
    connect: (address, listener) =>
      new Promise((resolve, reject) => {
        let isOpen = false;
        const options = { ...parseTcpAddress(address), connectTimeout: CONNECT_TIMEOUT_MS };
        const openSocket = usesTls ? TcpSocket.connectTLS : TcpSocket.createConnection;
        const socket = openSocket(options, () => {
          isOpen = true;
          resolve({ write: writeBytes, close: async () => void socket.destroy() });
        });

        function writeBytes(bytes: Uint8Array): Promise<void> {
          return new Promise((resolveWrite, rejectWrite) => {
            socket.write(bytes, undefined, (error) =>
              error ? rejectWrite(error) : resolveWrite(),
            );
          });
        }

        function handleEnd(cause: unknown): void {
          if (isOpen) {
            listener.onClose();
          } else {
            reject(createUnreachableError(address, cause));
          }
        }

        // Data is text only after `setEncoding`, which is never called.
        socket.on('data', (data) => listener.onData(data as Uint8Array));
        // At the end of the stream, the library frees the native socket but still accepts writes,
        // which then never complete. A destroyed socket rejects them.
        socket.on('end', () => socket.destroy());
        socket.on('error', handleEnd);
        socket.on('close', handleEnd);
      }),
  };
}
