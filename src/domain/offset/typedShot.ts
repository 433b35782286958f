import type { AngleUnit, Language, LengthUnit } from '@/domain/settings/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { convertToDegrees, convertToMetres } from '@/domain/units/conversions';

/** Limits are in metres and degrees. */
export const SHOT_FIELDS = {
  horizontalDistanceM: { isAngle: false, min: 0.01, max: 2000 },
  azimuthDeg: { isAngle: true, min: 0, max: 360 },
  inclinationDeg: { isAngle: true, min: -89, max: 89 },
  instrumentHeightM: { isAngle: false, min: 0, max: 10 },
};

export type ShotFieldName = keyof typeof SHOT_FIELDS;

interface ParsedShotField {
  value: number | null;
  problem?: 'empty' | 'ambiguous' | 'invalid' | 'outOfRange';
}

/** Only the distance is required: without an azimuth, a double offset intersects two distances. */
export function parseShotField(
  name: ShotFieldName,
  text: string,
  settings: { language: Language; lengthUnit: LengthUnit; angleUnit: AngleUnit },
): ParsedShotField {
  const parsed = parseTypedNumber(text, settings.language);
  if (!parsed.isValid) {
    const isOmitted = parsed.problem === 'empty' && name !== 'horizontalDistanceM';
    return { value: null, problem: isOmitted ? undefined : parsed.problem };
  }
  const { isAngle, min, max } = SHOT_FIELDS[name];
  const value = isAngle
    ? convertToDegrees(parsed.value, settings.angleUnit)
    : convertToMetres(parsed.value, settings.lengthUnit);
  return value < min || value > max ? { value: null, problem: 'outOfRange' } : { value };
}
