export const colors = {
  brand: '#023047',
  brandDeep: '#02253A',
  surface: '#FAFAF8',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EDF1F2',
  text: '#023047',
  textMuted: '#566A75',
  textOnBrand: '#FFFFFF',
  textMutedOnBrand: '#B8C7CF',
  border: '#E1E5E6',
  borderStrong: '#B4C0C6',
  accent: '#FA8400',
  action: '#0B7590',
  actionOnBrand: '#8DC9E5',
  layerDefault: '#219DBB',
  highlight: '#FFB603',
  success: '#0B7A3E',
  successOnBrand: '#2BE07F',
  danger: '#C62828',
  dangerOnBrand: '#FFB0A8',
  backdrop: 'rgba(2, 24, 36, 0.55)',
} as const;

/** What a badge or a notice conveys. */
export type Intent = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** The colours that depend on whether a component sits on off-white or on navy. */
export interface Palette {
  background: string;
  card: string;
  control: string;
  /** The track of a switch that is off. It has a contrast of 3:1 with a card. */
  inactiveControl: string;
  border: string;
  borderStrong: string;
  text: string;
  textMuted: string;
  action: string;
  danger: string;
  intents: Record<Intent, { background: string; foreground: string }>;
}

export const lightPalette: Palette = {
  background: colors.surface,
  card: colors.surfaceRaised,
  control: colors.surfaceMuted,
  inactiveControl: '#82949D',
  border: colors.border,
  borderStrong: colors.borderStrong,
  text: colors.text,
  textMuted: colors.textMuted,
  action: colors.action,
  danger: colors.danger,
  intents: {
    neutral: { background: colors.surfaceMuted, foreground: '#44565F' },
    info: { background: '#DFF0F5', foreground: '#095E74' },
    success: { background: '#DEF5E7', foreground: '#096634' },
    warning: { background: '#FFF1CC', foreground: '#6F4A00' },
    danger: { background: '#FBE4E4', foreground: '#981B1B' },
  },
};

export const brandPalette: Palette = {
  background: colors.brand,
  card: 'rgba(255, 255, 255, 0.09)',
  control: 'rgba(255, 255, 255, 0.12)',
  inactiveControl: 'rgba(255, 255, 255, 0.42)',
  border: 'rgba(255, 255, 255, 0.14)',
  borderStrong: 'rgba(255, 255, 255, 0.38)',
  text: colors.textOnBrand,
  textMuted: colors.textMutedOnBrand,
  action: colors.actionOnBrand,
  danger: colors.dangerOnBrand,
  intents: {
    neutral: { background: 'rgba(255, 255, 255, 0.10)', foreground: '#D5DFE4' },
    info: { background: 'rgba(141, 201, 229, 0.14)', foreground: '#A6D7EE' },
    success: { background: 'rgba(43, 224, 127, 0.12)', foreground: '#45E891' },
    warning: { background: 'rgba(255, 182, 3, 0.14)', foreground: '#FFC333' },
    danger: { background: 'rgba(255, 120, 110, 0.14)', foreground: colors.dangerOnBrand },
  },
};
