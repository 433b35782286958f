import { AppError } from '@/domain/errors/AppError';

import type { BluetoothState } from './transports';

const ERROR_CODE_BY_STATE = {
  off: 'devices.errors.bluetoothOff',
  denied: 'devices.errors.bluetoothDenied',
  unsupported: 'devices.errors.bluetoothUnsupported',
} as const;

export function assertBluetoothOn(state: BluetoothState): void {
  if (state !== 'on') {
    throw new AppError(ERROR_CODE_BY_STATE[state], `Bluetooth has state=${state}`);
  }
}
