import minBy from 'lodash/minBy';

/** Distinct from one another, and legible over both a street map and an aerial photograph. */
export const LAYER_COLOR_BY_NAME = {
  teal: '#219DBB',
  purple: '#7B4FC9',
  orange: '#F27A1A',
  green: '#2E9E5B',
  pink: '#D6336C',
  yellow: '#E0B100',
  blue: '#1F5FD1',
  brown: '#8C5A3C',
  red: '#D62828',
  grey: '#495867',
} as const;

export const LAYER_COLORS = Object.values(LAYER_COLOR_BY_NAME);

/** Returns the first of the least used colours. */
export function pickLayerColor(usedColors: string[]): string {
  const countUses = (color: string): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return minBy(LAYER_COLORS, countUses) ?? LAYER_COLOR_BY_NAME.teal;
}
