import uniqBy from 'lodash/uniqBy';

import type { Mountpoint } from '@/domain/devices/ntrip';
import { parseNumberField } from '@/protocols/nmea/sentences';

function parseStreamRecord(line: string): Mountpoint {
  const fields = line.split(';').map((field) => field.trim());
  const latitudeDeg = parseNumberField(fields[9]) ?? 0;
  const longitudeDeg = parseNumberField(fields[10]) ?? 0;
  // A network stream has no single position, and states 0, 0.
  const hasPosition = (latitudeDeg !== 0 || longitudeDeg !== 0) && Math.abs(latitudeDeg) <= 90;
  return {
    name: fields[1] ?? '',
    description: fields[2] ?? '',
    format: fields[3] ?? '',
    coordinate: hasPosition ? [longitudeDeg, latitudeDeg] : null,
    needsPosition: fields[11] === '1',
  };
}

export function parseSourceTable(text: string): Mountpoint[] {
  const streamLines = text.split(/[\r\n]+/).filter((line) => /^STR;[^;]/.test(line));
  return uniqBy(streamLines.map(parseStreamRecord), 'name');
}
