import { createStore, type StoreApi } from 'zustand/vanilla';

import { isBluetoothTransport } from '@/domain/devices/endpoints';
import type { TransportKind } from '@/domain/devices/types';
import { AppError } from '@/domain/errors/AppError';
import { assertBluetoothOn } from '@/platform/assertBluetoothOn';
import type { Bluetooth, BluetoothState, ByteTransport, Transports } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

import type { FakeInstrument } from './createFakeInstrument';

export interface FakeTransports extends Transports {
  addInstrument(instrument: FakeInstrument): void;
  /** Connects `instrument` to the phone's serial server. Returns false when it is not listening. */
  connectToServer(instrument: FakeInstrument): boolean;
}

export interface FakeBluetooth extends Bluetooth {
  store: StoreApi<{ state: BluetoothState }>;
  /** Any state but `on` drops the Bluetooth connections. */
  setState(state: BluetoothState): void;
}

function createFakeBluetooth(instruments: FakeInstrument[]): FakeBluetooth {
  const store = createStore<{ state: BluetoothState }>(() => ({ state: 'on' }));
  const pairedAddresses = new Set<string>();
  return {
    store,
    setState(state) {
      store.setState({ state });
      instruments
        .filter(({ endpoint }) => state !== 'on' && isBluetoothTransport(endpoint.transport))
        .forEach((instrument) => instrument.dropConnection());
    },
    requestAccess: async () => undefined,
    subscribeToState(listener) {
      listener(store.getState().state);
      return store.subscribe(({ state }) => listener(state));
    },
    async scanDevices(onDevice, signal) {
      assertBluetoothOn(store.getState().state);
      for (const instrument of instruments) {
        const { name, transport, address } = instrument.endpoint;
        if (
          instrument.store.getState().isPowered &&
          (transport === 'serial' || transport === 'ble')
        ) {
          const needsPairing = transport === 'serial' && !pairedAddresses.has(address);
          onDevice({ name, transport, address, needsPairing });
        }
      }
      await waitForAbort(signal);
    },
    pairDevice: async (address) => void pairedAddresses.add(address),
  };
}

export function createFakeTransports(): { transports: FakeTransports; bluetooth: FakeBluetooth } {
  const instruments: FakeInstrument[] = [];
  const bluetooth = createFakeBluetooth(instruments);
  let acceptInstrument: ((instrument: FakeInstrument) => void) | null = null;

  function createClientTransport(transport: TransportKind): ByteTransport {
    return {
      async connect(address, listener) {
        if (isBluetoothTransport(transport)) {
          assertBluetoothOn(bluetooth.store.getState().state);
        }
        const instrument = instruments.find(
          ({ endpoint }) => endpoint.transport === transport && endpoint.address === address,
        );
        if (!instrument?.store.getState().isPowered) {
          throw new AppError('devices.errors.unreachable', `No instrument has address=${address}`);
        }
        return instrument.openConnection(listener);
      },
    };
  }

  const serialServer: ByteTransport = {
    connect: (_address, listener, signal) =>
      new Promise((resolve, reject) => {
        assertBluetoothOn(bluetooth.store.getState().state);
        acceptInstrument = (instrument) => resolve(instrument.openConnection(listener));
        signal.addEventListener('abort', () => {
          acceptInstrument = null;
          reject(new Error('The serial server stopped listening'));
        });
      }),
  };

  const transports: FakeTransports = {
    serialServer,
    serial: createClientTransport('serial'),
    ble: createClientTransport('ble'),
    tcp: createClientTransport('tcp'),
    tls: createClientTransport('tcp'),
    catalyst: createClientTransport('catalyst'),
    addInstrument: (instrument) => void instruments.push(instrument),
    connectToServer(instrument) {
      const accept = acceptInstrument;
      acceptInstrument = null;
      accept?.(instrument);
      return accept !== null;
    },
  };
  return { transports, bluetooth };
}
