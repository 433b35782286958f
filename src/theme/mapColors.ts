import { colors } from './colors';

export const mapColors = {
  background: '#F1F0EA',
  grid: '#DCDDD6',
  highlight: colors.highlight,
  highlightFill: 'rgba(255, 182, 3, 0.3)',
  outline: colors.brand,
  casing: colors.surfaceRaised,
  captionBackground: 'rgba(255, 255, 255, 0.86)',
} as const;
