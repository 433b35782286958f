import { Platform } from 'react-native';
import { ScanMode } from 'react-native-ble-plx';
import BluetoothClassic, { type BluetoothNativeDevice } from 'react-native-bluetooth-classic';

import { AppError } from '@/domain/errors/AppError';
import { assertBluetoothOn } from '@/platform/assertBluetoothOn';
import type { Bluetooth, DiscoveredDevice } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

import {
  getBleManager,
  getBluetoothState,
  requestBluetoothAccess,
  subscribeToBluetoothState,
} from './bluetoothAccess';

type ScanListener = (device: DiscoveredDevice) => void;

async function scanSerialDevices(onDevice: ScanListener, signal: AbortSignal): Promise<void> {
  function reportDevice({ name, address, type, bonded }: BluetoothNativeDevice): void {
    if (type !== 'LOW_ENERGY') {
      onDevice({ name, address, transport: 'serial', needsPairing: !bonded });
    }
  }

  (await BluetoothClassic.getBondedDevices()).forEach(reportDevice);
  const subscription = BluetoothClassic.onDeviceDiscovered(({ device }) => reportDevice(device));
  try {
    await Promise.race([BluetoothClassic.startDiscovery(), waitForAbort(signal)]);
  } finally {
    subscription.remove();
    await BluetoothClassic.cancelDiscovery();
  }
}

async function scanBleDevices(onDevice: ScanListener, signal: AbortSignal): Promise<void> {
  const manager = getBleManager();
  const scanFailure = new Promise((_resolve, reject) => {
    // No service filter: many instruments do not advertise their serial service.
    manager
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, peripheral) => {
        const name = peripheral?.localName ?? peripheral?.name;
        if (error) {
          reject(error);
        } else if (peripheral && name) {
          onDevice({ name, address: peripheral.id, transport: 'ble', needsPairing: false });
        }
      })
      .catch(reject);
  });
  try {
    await Promise.race([scanFailure, waitForAbort(signal)]);
  } finally {
    await manager.stopDeviceScan();
  }
}

async function isPaired(address: string): Promise<boolean> {
  return (await BluetoothClassic.getBondedDevices()).some((device) => device.address === address);
}

export function createNativeBluetooth(): Bluetooth {
  return {
    requestAccess: requestBluetoothAccess,
    subscribeToState: subscribeToBluetoothState,
    async scanDevices(onDevice, signal) {
      assertBluetoothOn(await getBluetoothState());
      try {
        await Promise.all([
          scanBleDevices(onDevice, signal),
          Platform.OS === 'android' && scanSerialDevices(onDevice, signal),
        ]);
      } catch (error) {
        throw new AppError('devices.errors.scanFailed', 'The Bluetooth scan failed', {}, error);
      }
    },
    async pairDevice(address) {
      assertBluetoothOn(await getBluetoothState());
      // The library never answers for a paired device, and resolves when the user refuses.
      if (!(await isPaired(address)) && !(await BluetoothClassic.pairDevice(address)).bonded) {
        throw new AppError('devices.errors.pairingFailed', `No bond with address=${address}`);
      }
    },
  };
}
