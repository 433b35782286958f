import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { GroundPosition } from '@/domain/position/types';
import { usePositionAxes } from '@/hooks/position/usePositionAxes';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { fontFamilies, maxFontScales } from '@/theme/typography';

interface CoordinateLineProps {
  position: GroundPosition;
  crsCode: string;
  isRejected: boolean;
}

export function CoordinateLine({
  position,
  crsCode,
  isRejected,
}: CoordinateLineProps): ReactElement {
  const axes = usePositionAxes(position, crsCode, 2);
  return (
    <View style={styles.line}>
      {axes.map(({ label, value, suffix }) => (
        <AppText
          key={label}
          variant="message"
          color={isRejected ? colors.textOnBrand : colors.textMuted}
          maxFontSizeMultiplier={maxFontScales.statusBar}
        >
          {`${label} `}
          <AppText
            variant="message"
            color={isRejected ? colors.textOnBrand : colors.text}
            maxFontSizeMultiplier={maxFontScales.statusBar}
            style={styles.value}
          >
            {value}
          </AppText>
          {suffix && ` ${suffix}`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { fontFamily: fontFamilies.medium, fontVariant: ['tabular-nums'] },
});
