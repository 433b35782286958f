import type { GasUnit } from './types';

/** The most specific pattern comes first. */
const UNIT_PATTERNS: [GasUnit, RegExp][] = [
  ['ppm·m', /ppm\s?[·.*x-]?\s?m\b/i],
  ['ppm', /ppm/i],
  ['% LEL', /(^|[^a-z])(lel|lie)\b/i],
  ['% vol', /%\s*(vol|ga[sz])|vol\.?\s*%/i],
  ['%', /%/],
];

/** The lower explosive limit is that of methane, taken as 5 % by volume. */
const PPM_PER_UNIT: Partial<Record<GasUnit, number>> = { ppm: 1, '% LEL': 500, '% vol': 10_000 };

export function findGasUnit(text: string): GasUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns `value` unchanged unless both units are concentrations. */
export function convertGasValue(value: number, statedUnit: GasUnit | null, unit: GasUnit): number {
  // A tracker that leaves its ppm range for a bare "%" measures by volume.
  const sourceUnit = statedUnit === '%' && unit === 'ppm' ? '% vol' : statedUnit;
  const sourcePpm = sourceUnit && PPM_PER_UNIT[sourceUnit];
  const targetPpm = PPM_PER_UNIT[unit];
  return sourcePpm && targetPpm ? Number(((value * sourcePpm) / targetPpm).toPrecision(12)) : value;
}
