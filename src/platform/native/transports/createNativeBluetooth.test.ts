import {
  ADDRESS,
  bleModule,
  classicModule,
  flushPromises,
} from '@tests/support/nativeTransportModules';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { DiscoveredDevice } from '@/platform/transports';

import { createNativeBluetooth } from './createNativeBluetooth';

async function scanDevicesDuring(emitEvents: () => void): Promise<DiscoveredDevice[]> {
  classicModule.getBondedDevices.mockResolvedValue([
    { name: 'Paired', address: 'A', type: 'CLASSIC', bonded: true },
  ]);
  classicModule.startDiscovery.mockReturnValue(new Promise(() => undefined));
  const discoveredDevices: DiscoveredDevice[] = [];
  const controller = new AbortController();
  const scanning = createNativeBluetooth().scanDevices(
    (device) => discoveredDevices.push(device),
    controller.signal,
  );
  await flushPromises();
  emitEvents();
  controller.abort();
  await scanning;
  return discoveredDevices;
}

test('a scan on Android lists paired and nearby serial devices', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const devices = await scanDevicesDuring(() =>
    DeviceEventEmitter.emit('DEVICE_DISCOVERED', {
      device: { name: 'Nearby', address: 'B', type: 'DUAL', bonded: false },
    }),
  );

  expect(devices).toEqual([
    { name: 'Paired', address: 'A', transport: 'serial', needsPairing: false },
    { name: 'Nearby', address: 'B', transport: 'serial', needsPairing: true },
  ]);
});

test('a scan on iOS lists only named BLE devices', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const devices = await scanDevicesDuring(() => {
    DeviceEventEmitter.emit('ScanEvent', [null, { id: 'C', name: 'Rover' }]);
    DeviceEventEmitter.emit('ScanEvent', [null, { id: 'D', name: null }]);
  });

  expect(devices).toEqual([{ name: 'Rover', address: 'C', transport: 'ble', needsPairing: false }]);
});

test('aborting a scan stops both kinds of discovery', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await scanDevicesDuring(() => undefined);

  expect(bleModule.stopDeviceScan).toHaveBeenCalled();
  expect(classicModule.cancelDiscovery).toHaveBeenCalled();
});

test('a refused pairing fails, although the library resolves', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  classicModule.getBondedDevices.mockResolvedValue([]);
  classicModule.pairDevice.mockResolvedValue({ address: ADDRESS, bonded: false });

  await expect(createNativeBluetooth().pairDevice(ADDRESS)).rejects.toMatchObject({
    code: 'devices.errors.pairingFailed',
  });
});
