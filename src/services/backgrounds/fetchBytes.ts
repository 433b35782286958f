import type { WmsLogin } from '@/domain/backgrounds/types';
import { AppError } from '@/domain/errors/AppError';
import type { Platform } from '@/platform/Platform';
import { formatBasicAuthorization } from '@/protocols/http/basicAuthorization';
import { type TaskControl, throwIfCancelled } from '@/services/tasks/taskControl';

const DEFAULT_TIMEOUT_MS = 20_000;

interface FetchOptions extends TaskControl {
  login?: WmsLogin | null;
  timeoutMs?: number;
}

/** The OpenStreetMap tile policy requires a User-Agent that names the app. */
export function getRequestHeaders(
  { system }: Platform,
  login: WmsLogin | null,
): Record<string, string> {
  return {
    'User-Agent': `Jalon/${system.appVersion} (app.jalon.field)`,
    ...(login && { Authorization: formatBasicAuthorization(login) }),
  };
}

function createStatusError(status: number): AppError {
  const code = status === 401 ? 'backgrounds.errors.loginRefused' : 'backgrounds.errors.httpStatus';
  return new AppError(code, `The server answered status=${status}`, { status });
}

/** Returns the body of a successful GET. Its errors never hold the URL, which may contain a key. */
export async function fetchBytes(
  platform: Platform,
  url: string,
  options: FetchOptions = {},
): Promise<Uint8Array> {
  const { login = null, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const headers = getRequestHeaders(platform, login);
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await platform.network.fetch(url, { headers, signal: abortController.signal });
    if (!response.ok) {
      throw createStatusError(response.status);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throwIfCancelled(options);
    if (abortController.signal.aborted) {
      throw new AppError(
        'backgrounds.errors.timeout',
        `No complete answer within timeoutMs=${timeoutMs}`,
      );
    }
    throw error instanceof AppError
      ? error
      : new AppError('backgrounds.errors.unreachable', 'The request failed', {}, error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
