import type { FixType } from '@/domain/position/types';

export const QUALITY_BY_FIX_TYPE: Record<FixType, number> = {
  none: 0,
  autonomous: 1,
  dgnss: 2,
  rtkFloat: 5,
  rtkFixed: 4,
};

/** Returns `hhmmss.ss`. */
export function formatTimeField(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 22).replace(/:/g, '');
}

function formatAngle(angleDeg: number, degreeDigitCount: number, decimalCount: number): string {
  // Rounding the total first keeps 59.99999999 minutes from being written as 60.
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(decimalCount));
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigitCount, '0');
  return degrees + (totalMinutes % 60).toFixed(decimalCount).padStart(decimalCount + 3, '0');
}

/** Returns the four position fields of GGA and RMC, with `decimalCount` decimals of a minute. */
export function formatPositionFields(
  longitudeDeg: number,
  latitudeDeg: number,
  decimalCount: number,
): string {
  return [
    formatAngle(latitudeDeg, 2, decimalCount),
    latitudeDeg < 0 ? 'S' : 'N',
    formatAngle(longitudeDeg, 3, decimalCount),
    longitudeDeg < 0 ? 'W' : 'E',
  ].join(',');
}
