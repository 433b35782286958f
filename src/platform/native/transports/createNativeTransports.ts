import { Platform } from 'react-native';

import type { Transports } from '@/platform/transports';

import { createAndroidTcpTransport } from './androidTcpTransport';
import { createBleTransport } from './bleTransport';
import { createCatalystTransport } from './catalystTransport';
import { createIosTcpTransport } from './iosTcpTransport';
import { createSerialClientTransport, createSerialServerTransport } from './serialTransports';

export function createNativeTransports(): Transports {
  const createTcpTransport =
    Platform.OS === 'android' ? createAndroidTcpTransport : createIosTcpTransport;
  return {
    serial: createSerialClientTransport(),
    serialServer: createSerialServerTransport(),
    ble: createBleTransport(),
    tcp: createTcpTransport({ usesTls: false }),
    tls: createTcpTransport({ usesTls: true }),
    catalyst: createCatalystTransport(process.env.EXPO_PUBLIC_TRIMBLE_APPLICATION_ID),
  };
}
