import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'RobotoSlab_700Bold',
  titleMedium: 'RobotoSlab_500Medium',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.title, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.title, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  message: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  iconLabel: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 15 },
  figure: {
    fontFamily: fontFamilies.bold,
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  },
  hero: {
    fontFamily: fontFamilies.bold,
    fontSize: 52,
    lineHeight: 58,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

/** Limits of the system font scale, for text whose container cannot grow or scroll. */
export const maxFontScales = {
  /** At a larger scale, the position bar's two lines wrap on a 360 pt screen. */
  statusBar: 1.1,
  attribution: 1.1,
  singleLine: 1.15,
  buttonLabel: 1.3,
} as const;

export type TextVariant = keyof typeof textVariants;
