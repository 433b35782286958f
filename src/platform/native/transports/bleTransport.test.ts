import { createRecordingListener } from '@tests/support/byteStreams';
import { ADDRESS, bleModule, flushPromises } from '@tests/support/nativeTransportModules';
import { DeviceEventEmitter } from 'react-native';

import { BLE_SERIAL_PROFILES } from './bleProfiles';
import { createBleTransport } from './bleTransport';

const PERIPHERAL = { id: ADDRESS, mtu: 23 };

async function connectPeripheral(
  { serviceUuid, notifyUuid, writeUuid } = BLE_SERIAL_PROFILES.nordicUart,
) {
  bleModule.connectToDevice.mockResolvedValue(PERIPHERAL);
  bleModule.requestMTUForDevice.mockResolvedValue(PERIPHERAL);
  bleModule.servicesForDevice.mockResolvedValue([{ uuid: serviceUuid }]);
  bleModule.characteristicsForDevice.mockResolvedValue([
    { id: 1, uuid: notifyUuid },
    { id: 2, uuid: writeUuid, isWritableWithoutResponse: true },
  ]);
  // The native promise settles only when the monitoring ends.
  bleModule.monitorCharacteristic.mockReturnValue(new Promise(() => undefined));
  const listener = createRecordingListener();
  const connection = await createBleTransport().connect(
    ADDRESS,
    listener,
    new AbortController().signal,
  );
  return { listener, connection };
}

test.each(Object.entries(BLE_SERIAL_PROFILES))(
  'receives the notifications of %s',
  async (_name, profile) => {
    const { listener } = await connectPeripheral(profile);
    const [characteristicId, transactionId] = bleModule.monitorCharacteristic.mock.lastCall;

    DeviceEventEmitter.emit('ReadEvent', [null, { value: '0wD/' }, transactionId]);

    expect(characteristicId).toBe(1);
    expect(listener.receivedBytes).toEqual([0xd3, 0x00, 0xff]);
  },
);

test('splits concurrent writes at the MTU without interleaving them', async () => {
  const { connection } = await connectPeripheral();

  await Promise.all([
    connection.write(new Uint8Array(25).fill(0x61)),
    connection.write(Uint8Array.of(0x62)),
  ]);

  const packets = bleModule.writeCharacteristic.mock.calls.map(([, value]) => atob(value));
  expect(packets).toEqual(['a'.repeat(20), 'aaaaa', 'b']);
});

test('reports a disconnect', async () => {
  const { listener } = await connectPeripheral();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, PERIPHERAL]);

  expect(listener.onClose).toHaveBeenCalled();
});

test('releases a peripheral that has no serial profile', async () => {
  const connecting = connectPeripheral({
    serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
    notifyUuid: '',
    writeUuid: null,
  });

  await expect(connecting).rejects.toMatchObject({ code: 'devices.errors.noSerialService' });
  expect(bleModule.cancelDeviceConnection).toHaveBeenCalledWith(ADDRESS);
});

test('waits for the adapter state, which is unknown at launch', async () => {
  bleModule.state.mockResolvedValue('Unknown');
  const connecting = connectPeripheral();
  await flushPromises();

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

  await expect(connecting).rejects.toMatchObject({ code: 'devices.errors.bluetoothOff' });
});
