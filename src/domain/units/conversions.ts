import type { AngleUnit, LengthUnit } from '@/domain/settings/types';

/** The foot is the international foot. */
const METRES_PER_UNIT: Record<LengthUnit, number> = { metres: 1, feet: 0.3048 };

const DEGREES_PER_UNIT: Record<AngleUnit, number> = { degrees: 1, grads: 0.9 };

export function convertFromMetres(lengthM: number, unit: LengthUnit): number {
  return lengthM / METRES_PER_UNIT[unit];
}

export function convertToMetres(length: number, unit: LengthUnit): number {
  return length * METRES_PER_UNIT[unit];
}

export function convertFromSquareMetres(areaM2: number, unit: LengthUnit): number {
  return areaM2 / METRES_PER_UNIT[unit] ** 2;
}

export function convertFromDegrees(angleDeg: number, unit: AngleUnit): number {
  return angleDeg / DEGREES_PER_UNIT[unit];
}

export function convertToDegrees(angle: number, unit: AngleUnit): number {
  return angle * DEGREES_PER_UNIT[unit];
}
