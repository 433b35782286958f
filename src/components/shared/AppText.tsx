import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { type TextVariant, textVariants } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the text colour of the surrounding palette. */
  color?: string;
  isMuted?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isMuted = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultColor = isMuted ? palette.textMuted : palette.text;
  // iOS shrinks such a text to 4 pt when rounding makes its frame lower than its line height.
  const fittingStyle = textProps.adjustsFontSizeToFit && {
    minHeight: textVariants[variant].lineHeight + 1,
  };
  return (
    <Text
      {...textProps}
      style={[textVariants[variant], { color: color ?? defaultColor }, fittingStyle, style]}
    />
  );
}
