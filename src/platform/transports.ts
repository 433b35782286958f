import type { DeviceEndpoint, TransportKind } from '@/domain/devices/types';

import type { Unsubscribe } from './device';

export interface ConnectionListener {
  /** A chunk has any length. Only `catalyst` delivers one message a chunk. */
  onData(bytes: Uint8Array): void;
  /** The instrument or the system ended the connection. */
  onClose(): void;
}

export interface ByteConnection {
  write(bytes: Uint8Array): Promise<void>;
  /** Releases the connection. It is also needed after `onClose`, and never rejects. */
  close(): Promise<void>;
}

export interface ByteTransport {
  /**
   * A transport that waits without a timeout rejects when `signal` aborts. The others finish their
   * attempt, and the caller closes the connection.
   */
  connect(
    address: string,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<ByteConnection>;
}

/** On iOS, `serial` and `serialServer` reject every attempt. */
export interface Transports extends Record<TransportKind, ByteTransport> {
  /** Encrypted `tcp`. It rejects unless the system trusts the server's certificate for the host. */
  tls: ByteTransport;
}

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export interface DiscoveredDevice extends DeviceEndpoint {
  transport: 'serial' | 'ble';
  needsPairing: boolean;
}

export interface Bluetooth {
  /** Shows the system prompt, if the system still allows one. */
  requestAccess(): Promise<void>;
  /** Calls `listener` with the current state, and then on each change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports paired and nearby devices, possibly more than once, until `signal` aborts. */
  scanDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  pairDevice(address: string): Promise<void>;
}
