import minBy from 'lodash/minBy';

/** Distinct from one another, and legible over both a street map and an aerial photograph. */
export const LAYER_COLORS = [
  '#219DBB',
  '#F27A1A',
  '#7B4FC9',
  '#2E9E5B',
  '#D6336C',
  '#E0B100',
  '#1F5FD1',
  '#8C5A3C',
  '#D62828',
  '#495867',
] as const;

/** Returns the first of the least used colours. */
export function pickLayerColor(usedColors: string[]): string {
  const countUses = (color: string): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return minBy(LAYER_COLORS, countUses) ?? LAYER_COLORS[0];
}
