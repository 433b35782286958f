import { once } from 'node:events';
import { type AddressInfo, createConnection, createServer, type Socket } from 'node:net';

import { parseTcpAddress } from '@/domain/devices/endpoints';
import type { ByteTransport } from '@/platform/transports';

import { registerCleanup } from './cleanup';

/** Real sockets, to the loopback interface whatever the host is. */
export const loopbackTcpTransport: ByteTransport = {
  async connect(address, listener) {
    const socket = createConnection(parseTcpAddress(address).port, '127.0.0.1');
    await once(socket, 'connect');
    socket.on('data', listener.onData).on('error', listener.onClose).on('close', listener.onClose);
    return {
      write: async (bytes) => void socket.write(bytes),
      close: async () => void socket.destroy(),
    };
  },
};

/** Answers each request with `reply`, and keeps what each client sent. */
export async function startLoopbackCaster(reply: string | Uint8Array) {
  const clients: { socket: Socket; receivedText: string }[] = [];
  const server = createServer((socket) => {
    const client = { socket, receivedText: '' };
    clients.push(client);
    socket.once('data', () => socket.write(reply));
    socket.on('data', (bytes) => (client.receivedText += bytes.toString()));
    socket.on('error', () => socket.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => {
    clients.forEach(({ socket }) => socket.destroy());
    server.close();
  });
  return { port: (server.address() as AddressInfo).port, clients };
}
