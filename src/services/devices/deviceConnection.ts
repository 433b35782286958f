import type { ConnectionState, ConnectionStatus, NewDevice } from '@/domain/devices/types';
import { AppError } from '@/domain/errors/AppError';
import type { ByteConnection, Transports } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

const RETRY_INTERVAL_MS = 5000;

/** A receiver sends at least once a second. Other instruments are silent between readings. */
const RECEIVER_SILENCE_TIMEOUT_MS = 5000;

interface ConnectionEvents {
  onData(bytes: Uint8Array): void;
  onEnd(): void;
  onStatus(status: ConnectionStatus): void;
}

/** Keeps one device connected between `start` and `stop`, with one attempt at a time. */
export interface DeviceConnection {
  start(): void;
  stop(): void;
  /** Compares the clock with the retry and silence deadlines. */
  checkTimeouts(): void;
  write(bytes: Uint8Array): Promise<void>;
}

export function createDeviceConnection(
  transports: Transports,
  device: NewDevice,
  events: ConnectionEvents,
): DeviceConnection {
  const isServer = device.transport === 'serialServer';
  const isReceiver = device.kind === 'gnss';
  let state: ConnectionState = 'disconnected';
  /** Set from the start of an attempt until its connection is released. */
  let session: AbortController | null = null;
  let connection: ByteConnection | null = null;
  let nextAttemptAtMs = 0;
  let lastDataAtMs = 0;

  function setStatus(nextState: ConnectionState, error: unknown = null): void {
    state = nextState;
    const willRetry = state === 'lost' || error !== null;
    events.onStatus({ state, error, retryAtMs: willRetry ? nextAttemptAtMs : null });
  }

  function endSession(nextState: ConnectionState, error: unknown = null): void {
    const wasConnected = state === 'connected';
    session?.abort();
    connection = null;
    if (wasConnected) {
      events.onEnd();
    }
    setStatus(nextState, error);
  }

  function failSession(error: unknown): void {
    endSession(state === 'connected' || state === 'lost' ? 'lost' : 'connecting', error);
  }

  function handleData(bytes: Uint8Array): void {
    lastDataAtMs = Date.now();
    if (state !== 'connected') {
      setStatus('connected');
    }
    events.onData(bytes);
  }

  function handleClose(): void {
    if (isServer) {
      // A locator disconnects after each reading, and connects again for the next one.
      nextAttemptAtMs = 0;
      endSession('listening');
    } else {
      nextAttemptAtMs = Date.now() + RETRY_INTERVAL_MS;
      failSession(null);
    }
  }

  async function holdConnection(signal: AbortSignal): Promise<void> {
    const listener = {
      onData: (bytes: Uint8Array) => (signal.aborted ? undefined : handleData(bytes)),
      onClose: () => (signal.aborted ? undefined : handleClose()),
    };
    const opened = await transports[device.transport].connect(device.address, listener, signal);
    if (!signal.aborted) {
      connection = opened;
      lastDataAtMs = Date.now();
      // A receiver counts as connected from its first bytes, so a silent one stays lost.
      if (!isReceiver) {
        setStatus('connected');
      }
      await waitForAbort(signal);
    }
    await opened.close();
  }

  async function runSession(): Promise<void> {
    session = new AbortController();
    const { signal } = session;
    nextAttemptAtMs = Date.now() + RETRY_INTERVAL_MS;
    if (isServer) {
      setStatus('listening');
    }
    try {
      await holdConnection(signal);
    } catch (error) {
      if (!signal.aborted) {
        failSession(error);
      }
    }
    session = null;
    checkTimeouts();
  }

  function checkTimeouts(): void {
    const silenceMs = Date.now() - lastDataAtMs;
    if (connection && isReceiver && silenceMs >= RECEIVER_SILENCE_TIMEOUT_MS) {
      failSession(new AppError('devices.errors.silent', `No data for silenceMs=${silenceMs}`));
    } else if (state !== 'disconnected' && !session && Date.now() >= nextAttemptAtMs) {
      void runSession();
    }
  }

  return {
    checkTimeouts,
    start() {
      if (state === 'disconnected') {
        setStatus('connecting');
      }
      nextAttemptAtMs = 0;
      checkTimeouts();
    },
    stop: () => endSession('disconnected'),
    async write(bytes) {
      if (!connection) {
        throw new AppError('devices.errors.notConnected', `Cannot write in state=${state}`);
      }
      await connection.write(bytes);
    },
  };
}
