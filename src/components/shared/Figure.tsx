import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, textVariants } from '@/theme/typography';

import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  color?: string;
  isCentered?: boolean;
  /** For a count, which leaves more of the `Row` to longer figures. */
  isNarrow?: boolean;
}

/** A labelled number. In a `Row`, figures get equal widths, so a changing value moves nothing. */
export function Figure({
  label,
  value,
  unit,
  color,
  isCentered = false,
  isNarrow = false,
}: FigureProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={[styles.figure, isCentered && styles.centered, isNarrow && styles.narrow]}
    >
      <AppText
        variant="caption"
        isMuted
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.singleLine}
      >
        {label}
      </AppText>
      <AppText
        variant="figure"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.singleLine}
      >
        {value}
        {unit ? (
          <AppText variant="captionStrong" isMuted style={styles.unit}>{` ${unit}`}</AppText>
        ) : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  // Android gives a whole line the height of its last nested text.
  unit: { lineHeight: textVariants.figure.lineHeight },
  narrow: { flex: 0.7 },
  centered: { alignItems: 'center' },
});
