import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import type { Characteristic, Device as Peripheral } from 'react-native-ble-plx';

import { AppError } from '@/domain/errors/AppError';
import { assertBluetoothOn } from '@/platform/assertBluetoothOn';
import type { ByteConnection, ByteTransport, ConnectionListener } from '@/platform/transports';

import { BLE_SERIAL_PROFILES } from './bleProfiles';
import { getBleManager, getBluetoothState } from './bluetoothAccess';
import { CONNECT_TIMEOUT_MS } from './connectTimeout';
import { createUnreachableError } from './createUnreachableError';

/** Fills one LE data packet. The default of 23 is too slow for NMEA and RTCM together. */
const REQUESTED_MTU = 247;
const ATT_HEADER_BYTES = 3;

interface SerialCharacteristics {
  notifying: Characteristic;
  writable: Characteristic | undefined;
}

async function findSerialCharacteristics(peripheral: Peripheral): Promise<SerialCharacteristics> {
  await peripheral.discoverAllServicesAndCharacteristics();
  const serviceUuids = (await peripheral.services()).map((service) => service.uuid);
  const profile = Object.values(BLE_SERIAL_PROFILES).find(({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid),
  );
  const characteristics = profile
    ? await peripheral.characteristicsForService(profile.serviceUuid)
    : [];
  const notifying = characteristics.find(({ uuid }) => uuid === profile?.notifyUuid);
  if (!notifying) {
    throw new AppError(
      'devices.errors.noSerialService',
      `No serial profile in serviceUuids=${serviceUuids.join()}`,
    );
  }
  return { notifying, writable: characteristics.find(({ uuid }) => uuid === profile?.writeUuid) };
}

async function writePackets(
  writable: Characteristic | undefined,
  bytes: Uint8Array,
  mtu: number,
): Promise<void> {
  if (!writable) {
    throw new Error('The serial profile has no writable characteristic');
  }
  const packetSizeBytes = Math.min(mtu, REQUESTED_MTU) - ATT_HEADER_BYTES;
  for (let offset = 0; offset < bytes.length; offset += packetSizeBytes) {
    const packet = toBase64(bytes.subarray(offset, offset + packetSizeBytes));
    await (writable.isWritableWithoutResponse
      ? writable.writeWithoutResponse(packet)
      : writable.writeWithResponse(packet));
  }
}

async function disconnectPeripheral(address: string): Promise<void> {
  // It rejects when the link has dropped already.
  await getBleManager()
    .cancelDeviceConnection(address)
    .catch(() => undefined);
}

async function openStream(address: string, listener: ConnectionListener): Promise<ByteConnection> {
  const peripheral = await getBleManager().connectToDevice(address, {
    timeout: CONNECT_TIMEOUT_MS,
  });
  const { notifying, writable } = await findSerialCharacteristics(peripheral);
  // iOS negotiates by itself and only reports the result. A refusal keeps the default MTU.
  const { mtu } = await peripheral.requestMTU(REQUESTED_MTU).catch(() => peripheral);
  const subscriptions = [
    peripheral.onDisconnected(() => listener.onClose()),
    notifying.monitor((error, characteristic) => {
      if (error) {
        listener.onClose();
      } else if (characteristic?.value) {
        listener.onData(fromBase64(characteristic.value));
      }
    }),
  ];
  const enqueue = pLimit(1);
  return {
    write: (bytes) => enqueue(() => writePackets(writable, bytes, mtu)),
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      return disconnectPeripheral(address);
    },
  };
}

export function createBleTransport(): ByteTransport {
  return {
    async connect(address, listener) {
      assertBluetoothOn(await getBluetoothState());
      try {
        return await openStream(address, listener);
      } catch (error) {
        await disconnectPeripheral(address);
        throw error instanceof AppError ? error : createUnreachableError(address, error);
      }
    },
  };
}
