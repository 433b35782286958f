import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatAttribution } from '@/domain/backgrounds/onlineSources';
import type { Layer } from '@/domain/layers/types';
import { mapColors } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

interface MapAttributionProps {
  layers: Layer[];
}

/** The OpenStreetMap tile policy forbids putting the credit behind a button. */
export function MapAttribution({ layers }: MapAttributionProps): ReactElement | null {
  const attribution = formatAttribution(layers);
  if (attribution === '') {
    return null;
  }
  return (
    <AppText
      variant="caption"
      numberOfLines={3}
      maxFontSizeMultiplier={maxFontScales.attribution}
      style={styles.text}
    >
      {attribution}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: mapColors.captionBackground,
    fontSize: 12,
    pointerEvents: 'none',
  },
});
