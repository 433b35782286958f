import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/shared/AppText';
import { computeMetresPerPoint } from '@/domain/map/camera';
import { computeScaleBar } from '@/domain/map/scaleBar';
import { convertFromMetres } from '@/domain/units/conversions';
import { useMapState } from '@/hooks/map/useMap';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useFormatters } from '@/hooks/useFormatters';
import { mapColors } from '@/theme/mapColors';
import { spacing } from '@/theme/metrics';

export function ScaleBar(): ReactElement {
  const { formatNumber, lengthSymbol } = useFormatters();
  const lengthUnit = usePreference('lengthUnit');
  const { length, widthPt } = useMapState(
    useShallow(({ camera }) =>
      computeScaleBar(convertFromMetres(computeMetresPerPoint(camera), lengthUnit)),
    ),
  );
  const decimalCount = Math.max(0, -Math.floor(Math.log10(length)));
  const label =
    lengthUnit === 'metres' && length >= 1000
      ? `${formatNumber(length / 1000, 0)}\u00A0km`
      : `${formatNumber(length, decimalCount)}\u00A0${lengthSymbol}`;

  return (
    <View style={[styles.frame, { minWidth: widthPt }]}>
      <View style={[styles.bar, { width: widthPt }]} />
      <AppText variant="iconLabel" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: mapColors.captionBackground, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: mapColors.outline,
  },
  label: { paddingHorizontal: spacing.xs + 2, paddingBottom: 3 },
});
