import { toBase64 } from '@exodus/bytes/base64.js';

/** The value of an `Authorization` header, as in RFC 7617. */
export function formatBasicAuthorization(login: { username: string; password: string }): string {
  return `Basic ${toBase64(new TextEncoder().encode(`${login.username}:${login.password}`))}`;
}
