import { parseTcpAddress } from '@/domain/devices/endpoints';
import type { ByteTransport } from '@/platform/transports';

import { getAndroidSockets, openSocketConnection } from './androidSockets';
import { CONNECT_TIMEOUT_MS } from './connectTimeout';
import { createUnreachableError } from './createUnreachableError';

export function createAndroidTcpTransport({ usesTls }: { usesTls: boolean }): ByteTransport {
  return {
    async connect(address, listener) {
      const { host, port } = parseTcpAddress(address);
      try {
        const sockets = getAndroidSockets();
        const socketId = await sockets.connectTcp(host, port, usesTls, CONNECT_TIMEOUT_MS);
        return openSocketConnection(socketId, listener);
      } catch (error) {
        throw createUnreachableError(address, error);
      }
    },
  };
}
