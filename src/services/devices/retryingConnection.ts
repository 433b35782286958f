import type { ConnectionState, ConnectionStatus } from '@/domain/devices/types';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import type { ErrorCode } from '@/i18n/errorCodes';
import type { ByteConnection, ConnectionListener } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';

const RETRY_INTERVAL_MS = 5000;

/** How often the owner of a connection calls `checkTimeouts`. */
export const TIMEOUT_CHECK_INTERVAL_MS = 500;

export interface ConnectionOptions {
  connect(listener: ConnectionListener, signal: AbortSignal): Promise<ByteConnection>;
  /** The peer connects, sends and disconnects, as a locator does for each reading. */
  isServer: boolean;
  /** For a peer that sends continuously: the silence that counts as a loss. */
  silence: { timeoutMs: number; errorCode: ErrorCode } | null;
  /** A failure that only the user can correct. It ends the retries. */
  fatalErrorCode: ErrorCode;
}

interface ConnectionEvents {
  onData(bytes: Uint8Array): void;
  onEnd?(): void;
  onStatus(status: ConnectionStatus): void;
}

/** Keeps one peer connected between `start` and `stop`, with one attempt at a time. */
export interface RetryingConnection {
  start(): void;
  stop(): void;
  /** Compares the clock with the retry and silence deadlines. */
  checkTimeouts(): void;
  write(bytes: Uint8Array): Promise<void>;
}

export function createRetryingConnection(
  { connect, isServer, silence, fatalErrorCode }: ConnectionOptions,
  events: ConnectionEvents,
): RetryingConnection {
  let state: ConnectionState = 'disconnected';
  /** Set from the start of an attempt until its connection is released. */
  let session: AbortController | null = null;
  let connection: ByteConnection | null = null;
  let nextAttemptAtMs = 0;
  let lastDataAtMs = 0;

  function setStatus(nextState: ConnectionState, error: unknown = null): void {
    state = nextState;
    const willRetry = state === 'lost' || (state === 'connecting' && error !== null);
    events.onStatus({ state, error, retryAtMs: willRetry ? nextAttemptAtMs : null });
  }

  function endSession(nextState: ConnectionState, error: unknown = null): void {
    const wasConnected = state === 'connected';
    session?.abort();
    connection = null;
    if (wasConnected) {
      events.onEnd?.();
    }
    setStatus(nextState, error);
  }

  function failSession(error: unknown): void {
    if (hasErrorCode(error, fatalErrorCode)) {
      endSession('disconnected', error);
    } else {
      endSession(state === 'connected' || state === 'lost' ? 'lost' : 'connecting', error);
    }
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
    const opened = await connect(listener, signal);
    if (!signal.aborted) {
      connection = opened;
      lastDataAtMs = Date.now();
      // A streaming peer counts as connected from its first bytes, so a silent one stays lost.
      if (!silence) {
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
    if (connection && silence && silenceMs >= silence.timeoutMs) {
      failSession(new AppError(silence.errorCode, `No data for silenceMs=${silenceMs}`));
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
