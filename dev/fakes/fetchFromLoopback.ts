const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.has(url.hostname);
}

/** Fails like an unreachable server for every other host, and follows no redirect. */
export async function fetchFromLoopback(url: string, options?: RequestInit): Promise<Response> {
  const parsedUrl = new URL(url);
  if (!isLoopbackUrl(parsedUrl)) {
    throw new TypeError(`Network request failed: hostname=${parsedUrl.hostname} is not loopback`);
  }
  return fetch(url, { ...options, redirect: 'error' });
}
