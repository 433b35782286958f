import type { DeviceSettings } from '@/domain/devices/types';
import type { ShotValues } from '@/domain/offset/types';
import { createSentenceReader, parseNumberField } from '@/protocols/nmea/sentences';

const METRES_PER_UNIT = new Map([
  ['M', 1],
  ['F', 0.3048],
  ['Y', 0.9144],
]);

const LOW_QUALITY_DIGIT = 1;

/** An `HV` sentence as sent. Its meaning depends on the model. */
export interface HorizontalVector {
  range: { distance: number; metresPerUnit: number } | null;
  azimuthDeg: number | null;
  inclinationDeg: number | null;
}

type ModelTraits = Pick<DeviceSettings, 'hasCompass' | 'reportsHundredths'>;

function parseBoundedField(field: string | undefined, min: number, max: number): number | null {
  const value = parseNumberField(field);
  return value !== null && value >= min && value <= max ? value : null;
}

/** Skips `ML` and `HT` sentences, which are not vectors from the operator. */
export function createTruPulseDecoder(
  onVector: (vector: HorizontalVector) => void,
): (bytes: Uint8Array) => void {
  return createSentenceReader((body) => {
    const fields = body.split(',');
    if (fields[0] !== 'PLTIT' || fields[1] !== 'HV') {
      return;
    }
    const distance = parseBoundedField(fields[2], 0, Infinity);
    const metresPerUnit = METRES_PER_UNIT.get(fields[3] ?? '');
    onVector({
      range: distance && metresPerUnit ? { distance, metresPerUnit } : null,
      azimuthDeg: fields[5] === 'D' ? parseBoundedField(fields[4], 0, 360) : null,
      inclinationDeg: fields[7] === 'D' ? parseBoundedField(fields[6], -89.9, 89.9) : null,
    });
  });
}

function getHundredthsDigit({ range }: HorizontalVector): number {
  return Math.round((range?.distance ?? 0) * 100) % 10;
}

/**
 * A model without a compass always sends azimuth 0. The second decimal of a distance is a quality
 * flag, 0 or 1, except on the 200X. So one other value proves each trait.
 */
export function inferModelTraits(vector: HorizontalVector, known: ModelTraits): ModelTraits {
  return {
    hasCompass: known.hasCompass || (vector.azimuthDeg ?? 0) > 0,
    reportsHundredths: known.reportsHundredths || getHundredthsDigit(vector) > LOW_QUALITY_DIGIT,
  };
}

export function interpretVector(vector: HorizontalVector, traits: ModelTraits): ShotValues {
  const { range, azimuthDeg, inclinationDeg } = vector;
  const isLowQuality =
    !traits.reportsHundredths && getHundredthsDigit(vector) === LOW_QUALITY_DIGIT;
  const flagValue = isLowQuality ? LOW_QUALITY_DIGIT / 100 : 0;
  return {
    horizontalDistanceM: range && (range.distance - flagValue) * range.metresPerUnit,
    azimuthDeg: traits.hasCompass ? azimuthDeg : null,
    inclinationDeg,
    isLowQuality,
  };
}
