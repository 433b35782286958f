import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceEndpoint } from '@/domain/devices/types';
import type { ByteConnection, ConnectionListener } from '@/platform/transports';

interface FakeInstrumentState {
  isPowered: boolean;
  isConnected: boolean;
  /** A silent instrument stays connected and sends nothing. */
  isSilent: boolean;
}

/** The instrument's end of a connection. `transports.addInstrument` makes it reachable. */
export interface FakeInstrument {
  endpoint: DeviceEndpoint;
  store: StoreApi<FakeInstrumentState>;
  /** Data that is sent without a connection is lost. */
  send(data: Uint8Array | string): void;
  dropConnection(): void;
  /** Switching it off also drops the connection. */
  setPowered(isPowered: boolean): void;
  setSilent(isSilent: boolean): void;
  /** Called by the fake transports. */
  openConnection(listener: ConnectionListener): ByteConnection;
}

/** `onWrite` receives what the app writes to the instrument. */
export function createFakeInstrument(
  endpoint: DeviceEndpoint,
  onWrite?: (bytes: Uint8Array) => void,
): FakeInstrument {
  const store = createStore<FakeInstrumentState>(() => ({
    isPowered: true,
    isConnected: false,
    isSilent: false,
  }));
  let appListener: ConnectionListener | null = null;

  function setAppListener(listener: ConnectionListener | null): void {
    appListener = listener;
    store.setState({ isConnected: listener !== null });
  }

  function dropConnection(): void {
    const listener = appListener;
    setAppListener(null);
    listener?.onClose();
  }

  return {
    endpoint,
    store,
    dropConnection,
    send(data) {
      if (!store.getState().isSilent) {
        appListener?.onData(typeof data === 'string' ? new TextEncoder().encode(data) : data);
      }
    },
    setPowered(isPowered) {
      store.setState({ isPowered });
      if (!isPowered) {
        dropConnection();
      }
    },
    setSilent: (isSilent) => store.setState({ isSilent }),
    openConnection(listener) {
      setAppListener(listener);
      return {
        write: async (bytes) => onWrite?.(bytes),
        async close() {
          if (appListener === listener) {
            setAppListener(null);
          }
        },
      };
    },
  };
}
