import { keepPositive } from '@/domain/position/accuracy';
import type { FixType } from '@/domain/position/types';

import { parseNumberField } from './sentences';

/** Qualities 6 to 8 (dead reckoning, manual input, simulator) measure nothing. 9 is SBAS. */
const FIX_TYPE_BY_QUALITY: Record<number, Exclude<FixType, 'none'>> = {
  1: 'autonomous',
  2: 'dgnss',
  3: 'autonomous',
  4: 'rtkFixed',
  5: 'rtkFloat',
  9: 'dgnss',
};

const GPS_FIRST_YEAR = 1980;

export interface GgaFix {
  fixType: Exclude<FixType, 'none'>;
  latitudeDeg: number;
  longitudeDeg: number;
  ellipsoidalHeightM: number | null;
  satelliteCount: number | null;
  hdop: number | null;
  correctionAgeS: number | null;
  baseStationId: string | null;
}

export interface GstAccuracy {
  horizontalAccuracyM: number;
  verticalAccuracyM: number | null;
}

/** Returns `null` for a GGA quality without a measured fix. */
export function getFixTypeOfQuality(quality: number | null): GgaFix['fixType'] | null {
  return FIX_TYPE_BY_QUALITY[quality ?? 0] ?? null;
}

/** Reads `hhmmss.sss` as milliseconds since midnight. */
export function parseTimeOfDayMs(field = ''): number | null {
  const match = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d*)?)$/.exec(field);
  return (
    match && Math.round((Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])) * 1000)
  );
}

/** Reads `ddmmyy` as the time of that midnight. */
export function parseDateMs(field = ''): number | null {
  const match = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/.exec(field);
  if (!match) {
    return null;
  }
  const year = 1900 + Number(match[3]);
  return Date.UTC(
    year < GPS_FIRST_YEAR ? year + 100 : year,
    Number(match[2]) - 1,
    Number(match[1]),
  );
}

/** Reads `dddmm.mmm` followed by its hemisphere letter. */
function parseAngleDeg(text: string, pattern: RegExp, maxAngleDeg: number): number | null {
  const match = pattern.exec(text);
  if (!match) {
    return null;
  }
  const angleDeg = Number(match[1]) + Number(match[2]) / 60;
  if (angleDeg > maxAngleDeg) {
    return null;
  }
  return match[3] === 'S' || match[3] === 'W' ? -angleDeg : angleDeg;
}

/** Returns `null` without a measured fix. */
export function parseGga(fields: string[]): GgaFix | null {
  const fixType = getFixTypeOfQuality(parseNumberField(fields[6]));
  const latitudeDeg = parseAngleDeg(
    `${fields[2]}${fields[3]}`,
    /^(\d*)([0-5]\d(?:\.\d*)?)([NS])$/,
    90,
  );
  const longitudeDeg = parseAngleDeg(
    `${fields[4]}${fields[5]}`,
    /^(\d*)([0-5]\d(?:\.\d*)?)([EW])$/,
    180,
  );
  if (fixType === null || latitudeDeg === null || longitudeDeg === null) {
    return null;
  }
  const altitudeM = parseNumberField(fields[9]);
  const separationM = parseNumberField(fields[11]);
  return {
    fixType,
    latitudeDeg,
    longitudeDeg,
    ellipsoidalHeightM: altitudeM === null || separationM === null ? null : altitudeM + separationM,
    satelliteCount: parseNumberField(fields[7]),
    hdop: keepPositive(parseNumberField(fields[8])),
    correctionAgeS: parseNumberField(fields[13]),
    baseStationId: fields[14] || null,
  };
}

/** Returns `null` when the sentence holds no standard deviations. */
export function parseGst(fields: string[]): GstAccuracy | null {
  const latitudeSigmaM = parseNumberField(fields[6]);
  const longitudeSigmaM = parseNumberField(fields[7]);
  if (latitudeSigmaM === null || longitudeSigmaM === null) {
    return null;
  }
  const horizontalAccuracyM = keepPositive(Math.hypot(latitudeSigmaM, longitudeSigmaM));
  const verticalAccuracyM = keepPositive(parseNumberField(fields[8]));
  return horizontalAccuracyM === null ? null : { horizontalAccuracyM, verticalAccuracyM };
}
