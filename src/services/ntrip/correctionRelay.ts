import noop from 'lodash/noop';
import type { StoreApi } from 'zustand/vanilla';

import type { NtripAccount } from '@/domain/devices/ntrip';
import type { ConnectionStatus } from '@/domain/devices/types';
import type { Coordinate } from '@/domain/geometry/types';
import type { Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import type { ByteConnection, ConnectionListener } from '@/platform/transports';
import { createBasePositionReader } from '@/protocols/ntrip/basePositionReader';
import { formatPositionReport } from '@/protocols/ntrip/request';
import type { DeviceService } from '@/services/devices/deviceService';
import {
  createRetryingConnection,
  TIMEOUT_CHECK_INTERVAL_MS,
} from '@/services/devices/retryingConnection';
import type { PositioningService } from '@/services/positioning/positioningService';

import { connectToCaster } from './casterClient';

const POSITION_REPORT_INTERVAL_MS = 10_000;
const CASTER_SILENCE = { timeoutMs: 20_000, errorCode: 'devices.errors.casterSilent' } as const;

/** Several seconds of corrections. Beyond it they are dropped, since late ones are useless. */
const MAX_PENDING_BYTE_COUNT = 32 * 1024;

export interface CorrectionState {
  status: ConnectionStatus;
  receivedByteCount: number;
  lastReceivedAtMs: number | null;
  baseCoordinate: Coordinate | null;
}

export interface RelayRoute {
  account: NtripAccount;
  receiverId: string;
}

interface RelayDependencies {
  platform: Platform;
  devices: DeviceService;
  positioning: PositioningService;
  store: StoreApi<CorrectionState>;
  readPassword(): Promise<string>;
}

/** Forwards the caster's stream to the receiver, until the returned function is called. */
export function startCorrectionRelay(
  { platform, devices, positioning, store, readPassword }: RelayDependencies,
  { account, receiverId }: RelayRoute,
): Unsubscribe {
  const readBasePosition = createBasePositionReader((baseCoordinate) =>
    store.setState({ baseCoordinate }),
  );
  let pendingByteCount = 0;
  let nextReportAtMs = 0;

  async function connect(
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<ByteConnection> {
    const login = { ...account, password: await readPassword() };
    const opened = await connectToCaster(
      platform,
      { login, mountpoint: account.mountpoint },
      listener,
      signal,
    );
    nextReportAtMs = 0;
    return opened;
  }

  async function forwardBytes(bytes: Uint8Array): Promise<void> {
    pendingByteCount += bytes.length;
    // A write fails when the receiver drops, which the device service reports.
    await devices.writeToDevice(receiverId, bytes).catch(noop);
    pendingByteCount -= bytes.length;
  }

  function handleData(bytes: Uint8Array): void {
    if (pendingByteCount < MAX_PENDING_BYTE_COUNT) {
      void forwardBytes(bytes);
    }
    readBasePosition(bytes);
    store.setState((state) => ({
      receivedByteCount: state.receivedByteCount + bytes.length,
      lastReceivedAtMs: Date.now(),
    }));
  }

  const connection = createRetryingConnection(
    // Casters ban a client that repeats a wrong password.
    {
      connect,
      isServer: false,
      silence: CASTER_SILENCE,
      fatalErrorCode: 'devices.errors.casterLogin',
    },
    { onData: handleData, onStatus: (status) => store.setState({ status }) },
  );
  const timer = setInterval(connection.checkTimeouts, TIMEOUT_CHECK_INTERVAL_MS);
  const unsubscribeFromSamples = positioning.subscribeToSamples((sample) => {
    connection.checkTimeouts();
    if (account.sendsPosition && Date.now() >= nextReportAtMs) {
      nextReportAtMs = Date.now() + POSITION_REPORT_INTERVAL_MS;
      // It fails between two connections, and the next one reports again at once.
      connection.write(formatPositionReport(sample)).catch(noop);
    }
  });
  connection.start();

  return () => {
    clearInterval(timer);
    unsubscribeFromSamples();
    connection.stop();
  };
}
