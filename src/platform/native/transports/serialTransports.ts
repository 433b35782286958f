import { toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { DeviceEventEmitter, Platform } from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';

import { assertBluetoothOn } from '@/platform/assertBluetoothOn';
import type { ByteConnection, ByteTransport, ConnectionListener } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

import { getBluetoothState } from './bluetoothAccess';
import { createUnreachableError } from './createUnreachableError';

/** Raw chunks, one character a byte. The `binary` type overflows before a listener is attached. */
const RAW_STREAM_OPTIONS = { delimiter: '', charset: 'ISO-8859-1' };

async function assertSerialAvailable(): Promise<void> {
  assertBluetoothOn(Platform.OS === 'android' ? await getBluetoothState() : 'unsupported');
}

async function disconnectAddress(address: string): Promise<void> {
  // It rejects when the link has dropped already, or when Bluetooth is off.
  await BluetoothClassic.disconnectFromDevice(address).catch(() => undefined);
}

async function openStream(address: string, listener: ConnectionListener): Promise<ByteConnection> {
  // Subscribing to a closed connection throws in native code, where it cannot be caught.
  if (!(await BluetoothClassic.isDeviceConnected(address))) {
    throw new Error(`The connection to address=${address} closed before it was read`);
  }

  // The library holds back what arrived before the subscription until more arrives, so that part
  // is read explicitly. Events wait for it, which keeps the bytes in order.
  let deferredEvents: (() => void)[] | null = [];
  function dispatchEvent(handleEvent: () => void): void {
    if (deferredEvents) {
      deferredEvents.push(handleEvent);
    } else {
      handleEvent();
    }
  }

  const subscriptions = [
    BluetoothClassic.onDeviceRead(address, ({ data }) =>
      dispatchEvent(() => listener.onData(latin1fromString(data))),
    ),
    // `onDeviceDisconnected` reports only the end of the radio link, and only in the foreground.
    // A closed socket is emitted under this name, for which the library has no method.
    DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, () =>
      dispatchEvent(listener.onClose),
    ),
    BluetoothClassic.onDeviceDisconnected(({ device }) => {
      if (device.address === address) {
        dispatchEvent(listener.onClose);
      }
    }),
  ];

  const earlyText = await BluetoothClassic.readFromDevice(address).catch(() => null);
  if (earlyText) {
    listener.onData(latin1fromString(earlyText));
  }
  deferredEvents.forEach((handleEvent) => handleEvent());
  deferredEvents = null;

  return {
    async write(bytes) {
      await BluetoothClassic.writeToDevice(address, toBase64(bytes), 'base64');
    },
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      return disconnectAddress(address);
    },
  };
}

export function createSerialClientTransport(): ByteTransport {
  return {
    async connect(address, listener) {
      await assertSerialAvailable();
      try {
        await BluetoothClassic.connectToDevice(address, RAW_STREAM_OPTIONS);
        return await openStream(address, listener);
      } catch (error) {
        throw createUnreachableError(address, error);
      }
    },
  };
}

/**
 * `cancelAccept` leaves a waiting acceptor thread in an endless busy loop
 * (RfcommAcceptorThreadImpl.connect). So an abandoned `accept` stays pending: the next attempt
 * takes it over, and an instrument that connects meanwhile is disconnected.
 */
export function createSerialServerTransport(): ByteTransport {
  let pendingAccept: Promise<string> | null = null;
  let isListening = false;

  async function acceptInstrument(): Promise<string> {
    try {
      // No thread waits at this point. This clears the acceptor that a failed `accept` leaves.
      await BluetoothClassic.cancelAccept();
      const { address } = await BluetoothClassic.accept({
        ...RAW_STREAM_OPTIONS,
        serviceName: 'Jalon',
      });
      if (!isListening) {
        await disconnectAddress(address);
      }
      return address;
    } finally {
      pendingAccept = null;
    }
  }

  return {
    async connect(_address, listener, signal) {
      await assertSerialAvailable();
      isListening = true;
      pendingAccept ??= acceptInstrument();
      try {
        const address = await Promise.race([pendingAccept, waitForAbort(signal)]);
        if (typeof address !== 'string') {
          throw new Error('The serial server stopped listening');
        }
        return await openStream(address, listener);
      } catch (error) {
        throw createUnreachableError('incoming', error);
      } finally {
        isListening = false;
      }
    },
  };
}
