export const PEN_COLORS = {
  red: '#E02020',
  yellow: '#FFC400',
  green: '#12A150',
  blue: '#1273DE',
  black: '#111111',
  white: '#FFFFFF',
} as const;

export const PEN_WIDTHS_PX = { thin: 5, medium: 11, thick: 24 } as const;
