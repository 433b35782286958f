import { formatTcpAddress } from '@/domain/devices/endpoints';
import type { CasterLogin } from '@/domain/devices/ntrip';
import type { PositionSample } from '@/domain/position/types';
import { formatBasicAuthorization } from '@/protocols/http/basicAuthorization';
import {
  formatPositionFields,
  formatTimeField,
  QUALITY_BY_FIX_TYPE,
} from '@/protocols/nmea/formatFields';
import { formatSentence } from '@/protocols/nmea/sentences';

/** An empty `mountpoint` asks for the source table. */
export function formatRequest(
  login: CasterLogin,
  mountpoint: string,
  appVersion: string,
): Uint8Array {
  const encoder = new TextEncoder();
  const lines = [
    `GET /${encodeURIComponent(mountpoint)} HTTP/${login.version === 2 ? '1.1' : '1.0'}`,
    `Host: ${formatTcpAddress(login)}`,
    `User-Agent: NTRIP Jalon/${appVersion}`,
  ];
  if (login.version === 2) {
    lines.push('Ntrip-Version: Ntrip/2.0', 'Connection: close');
  }
  if (login.username !== '') {
    lines.push(`Authorization: ${formatBasicAuthorization(login)}`);
  }
  return encoder.encode(`${lines.join('\r\n')}\r\n\r\n`);
}

/** Uses the talker `GP`, since some casters accept no other, and stays within 82 characters. */
export function formatPositionReport(sample: PositionSample): Uint8Array {
  const time = formatTimeField(sample.timeMs);
  const position = formatPositionFields(sample.longitudeDeg, sample.latitudeDeg, 5);
  const quality = QUALITY_BY_FIX_TYPE[sample.fixType];
  const satelliteCount = String(sample.satelliteCount ?? 0).padStart(2, '0');
  // With a geoid separation of 0, the altitude field holds the ellipsoidal height.
  const height = (sample.ellipsoidalHeightM ?? 0).toFixed(1);
  return new TextEncoder().encode(
    formatSentence(
      `GPGGA,${time},${position},${quality},${satelliteCount},1.0,${height},M,0.0,M,,`,
    ),
  );
}
