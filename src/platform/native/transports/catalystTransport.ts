import { AppError } from '@/domain/errors/AppError';
import type { ByteConnection, ByteTransport, ConnectionListener } from '@/platform/transports';

import { registerWithMobileManager } from './catalystRegistration';

const V1_PORT = 9635;

function openWebSocket(port: number, listener: ConnectionListener): Promise<ByteConnection> {
  return new Promise((resolve, reject) => {
    const encoder = new TextEncoder();
    const socket = new WebSocket(`ws://127.0.0.1:${port}/`);
    socket.onmessage = (event) => listener.onData(encoder.encode(String(event.data)));
    // React Native follows every error event with a close event.
    socket.onclose = () =>
      reject(new AppError('devices.errors.catalystUnreachable', `No WebSocket on port=${port}`));
    socket.onopen = () => {
      socket.onclose = () => listener.onClose();
      resolve({
        write: () => Promise.reject(new Error('Trimble Mobile Manager accepts no data')),
        close: async () => socket.close(),
      });
    };
  });
}

/** Uses the V2 WebSocket with an `applicationId` from Trimble, and V1 without one. */
export function createCatalystTransport(applicationId: string | undefined): ByteTransport {
  let registeredPort: number | undefined;
  return {
    async connect(_address, listener, signal) {
      if (!applicationId) {
        return openWebSocket(V1_PORT, listener);
      }
      registeredPort ??= await registerWithMobileManager(applicationId, signal);
      return openWebSocket(registeredPort, listener);
    },
  };
}
