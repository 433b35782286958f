import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type { Coordinate } from '@/domain/geometry/types';
import { flattenFootprint } from '@/domain/rasters/footprint';
import { useFormatters } from '@/hooks/useFormatters';
import { brandPalette, colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

interface FootprintPreviewProps {
  /** WGS84. */
  footprint: Coordinate[];
}

const FRAME_SIZE = 120;
const OUTLINE_SIZE = 92;
const GRID_PATH = range(12, FRAME_SIZE, 24)
  .map((offset) => `M${offset} 0V${FRAME_SIZE}M0 ${offset}H${FRAME_SIZE}`)
  .join('');

export function FootprintPreview({ footprint }: FootprintPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatNumber } = useFormatters();
  const { center, widthM, heightM, offsetsM } = flattenFootprint(footprint);
  const scale = OUTLINE_SIZE / Math.max(widthM, heightM);
  const points = offsetsM.map(
    ([eastM, northM]) => `${FRAME_SIZE / 2 + eastM * scale},${FRAME_SIZE / 2 - northM * scale}`,
  );
  const extent = `${formatLength(widthM, 0)} × ${formatLength(heightM, 0)}`;
  const latitude = `${formatNumber(Math.abs(center[1]), 5)}° ${t(center[1] < 0 ? 'rasters.footprint.south' : 'rasters.footprint.north')}`;
  const longitude = `${formatNumber(Math.abs(center[0]), 5)}° ${t(center[0] < 0 ? 'rasters.footprint.west' : 'rasters.footprint.east')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rasters.footprint.label', { extent, center: `${latitude} ${longitude}` })}
      style={styles.card}
    >
      <Svg width={FRAME_SIZE} height={FRAME_SIZE}>
        <Path d={GRID_PATH} stroke={brandPalette.border} />
        <Polygon
          points={points.join(' ')}
          fill={colors.actionOnBrand}
          fillOpacity={0.25}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.texts}>
        <AppText variant="heading" color={colors.textOnBrand}>
          {extent}
        </AppText>
        <View style={styles.center}>
          <Icon name="crosshairs" size={20} color={colors.actionOnBrand} />
          <AppText
            variant="message"
            color={colors.textMutedOnBrand}
          >{`${latitude}\n${longitude}`}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  texts: { flex: 1, gap: spacing.sm },
  center: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
