import { ensureString } from 'ensure-string';
import noop from 'lodash/noop';

import { formatTcpAddress } from '@/domain/devices/endpoints';
import type { CasterLogin, Mountpoint } from '@/domain/devices/ntrip';
import { AppError } from '@/domain/errors/AppError';
import type { Platform } from '@/platform/Platform';
import type { ByteConnection, ConnectionListener } from '@/platform/transports';
import { waitForAbort } from '@/platform/waitForAbort';
import { formatRequest } from '@/protocols/ntrip/request';
import { type CasterResponse, createResponseReader } from '@/protocols/ntrip/responseReader';
import { parseSourceTable } from '@/protocols/ntrip/sourceTable';

const RESPONSE_TIMEOUT_MS = 15_000;
const SOURCE_TABLE_TIMEOUT_MS = 45_000;

/** The largest public tables are under 1 MB. */
const MAX_SOURCE_TABLE_BYTES = 4_000_000;

interface CasterRequest {
  login: CasterLogin;
  /** Empty for the source table. */
  mountpoint: string;
}

function createUnreachableCasterError(cause?: unknown): AppError {
  return new AppError(
    'devices.errors.casterUnreachable',
    'The caster sent no complete response',
    {},
    cause,
  );
}

function assertAccepted({ statusCode, isSourceTable }: CasterResponse, mountpoint: string): void {
  const message = `The caster answered statusCode=${statusCode} for mountpoint=${mountpoint}`;
  if (statusCode === 401) {
    throw new AppError('devices.errors.casterLogin', message);
  }
  // A version 1 caster answers an unknown mountpoint with its source table.
  if (mountpoint !== '' && (statusCode === 404 || isSourceTable)) {
    throw new AppError('devices.errors.casterMountpoint', message);
  }
  if (statusCode !== 200) {
    throw new AppError('devices.errors.casterRefused', message, { status: statusCode });
  }
}

/** Resolves once the caster has accepted the request. `listener` receives the response body. */
export async function connectToCaster(
  platform: Platform,
  { login, mountpoint }: CasterRequest,
  listener: ConnectionListener,
  signal: AbortSignal,
): Promise<ByteConnection> {
  let connecting: Promise<ByteConnection> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<ByteConnection>((resolve, reject) => {
      let isAccepted = false;
      const readResponse = createResponseReader({
        onBody: (bytes) => (isAccepted ? listener.onData(bytes) : undefined),
        onResponse(response) {
          assertAccepted(response, mountpoint);
          isAccepted = true;
          void connecting?.then(resolve);
        },
      });
      const handleEnd = (error: unknown): void => (isAccepted ? listener.onClose() : reject(error));
      const socketListener: ConnectionListener = {
        onClose: () => handleEnd(createUnreachableCasterError()),
        onData(bytes) {
          try {
            readResponse(bytes);
          } catch (error) {
            handleEnd(error);
          }
        },
      };
      timer = setTimeout(() => reject(createUnreachableCasterError()), RESPONSE_TIMEOUT_MS);
      signal.addEventListener('abort', () => reject(createUnreachableCasterError()));
      const transport = login.usesTls ? platform.transports.tls : platform.transports.tcp;
      connecting = transport.connect(formatTcpAddress(login), socketListener, signal);
      connecting
        .then((connection) =>
          connection.write(formatRequest(login, mountpoint, platform.system.appVersion)),
        )
        .catch((error) => reject(createUnreachableCasterError(error)));
    });
  } catch (error) {
    await connecting?.then((connection) => connection.close(), noop);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export async function fetchSourceTable(
  platform: Platform,
  login: CasterLogin,
): Promise<Mountpoint[]> {
  const download = new AbortController();
  const tableBytes = new Uint8Array(MAX_SOURCE_TABLE_BYTES);
  let byteCount = 0;

  function isComplete(): boolean {
    return ensureString(tableBytes.subarray(Math.max(0, byteCount - 64), byteCount)).includes(
      'ENDSOURCETABLE',
    );
  }

  function handleData(bytes: Uint8Array): void {
    const keptBytes = bytes.subarray(0, tableBytes.length - byteCount);
    tableBytes.set(keptBytes, byteCount);
    byteCount += keptBytes.length;
    if (isComplete() || byteCount === tableBytes.length) {
      download.abort();
    }
  }

  const listener = { onData: handleData, onClose: () => download.abort() };
  const connection = await connectToCaster(
    platform,
    { login, mountpoint: '' },
    listener,
    new AbortController().signal,
  );
  const timer = setTimeout(() => download.abort(), SOURCE_TABLE_TIMEOUT_MS);
  await waitForAbort(download.signal);
  clearTimeout(timer);
  await connection.close();

  const mountpoints = parseSourceTable(ensureString(tableBytes.subarray(0, byteCount)));
  if (mountpoints.length === 0) {
    throw new AppError('devices.errors.casterInvalid', `No STR record in byteCount=${byteCount}`);
  }
  return mountpoints;
}
