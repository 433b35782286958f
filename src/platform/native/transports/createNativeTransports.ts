import type { Transports } from '@/platform/transports';

import { createBleTransport } from './bleTransport';
import { createCatalystTransport } from './catalystTransport';
import { createSerialClientTransport, createSerialServerTransport } from './serialTransports';
import { createTcpTransport } from './tcpTransport';

export function createNativeTransports(): Transports {
  return {
    serial: createSerialClientTransport(),
    serialServer: createSerialServerTransport(),
    ble: createBleTransport(),
    tcp: createTcpTransport(),
    catalyst: createCatalystTransport(process.env.EXPO_PUBLIC_TRIMBLE_APPLICATION_ID),
  };
}
