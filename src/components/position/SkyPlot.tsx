import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { toRadians } from '@/domain/geometry/angles';
import type { Satellite } from '@/domain/position/types';
import { brandPalette, colors } from '@/theme/colors';
import { constellationColors } from '@/theme/constellationColors';
import { fontFamilies } from '@/theme/typography';

/** In the units of the view box, whose origin is the zenith. */
const HORIZON_RADIUS = 90;

interface SkyPlotProps {
  satellites: Satellite[];
  size: number;
}

/** For a navy background. A satellite that the fix does not use is hollow. */
export function SkyPlot({ satellites, size }: SkyPlotProps): ReactElement {
  const { t } = useTranslation();
  const gridColor = brandPalette.borderStrong;
  return (
    <View
      accessible
      role="img"
      aria-label={t('position.detail.skyPlot', { count: satellites.length })}
    >
      <Svg width={size} height={size} viewBox="-98 -98 196 196">
        {[30, 60, HORIZON_RADIUS].map((radius) => (
          <Circle key={radius} r={radius} fill="none" stroke={gridColor} />
        ))}
        <Path d="M-90 0H90M0 -70V90" stroke={gridColor} />
        <Text
          y={-74}
          textAnchor="middle"
          fontSize={14}
          fontFamily={fontFamilies.medium}
          fill={colors.textMutedOnBrand}
        >
          N
        </Text>
        {satellites.map(({ constellation, id, elevationDeg, azimuthDeg, isUsed }) => {
          if (elevationDeg === null || azimuthDeg === null || elevationDeg < 0) {
            return null;
          }
          const radius = HORIZON_RADIUS - elevationDeg;
          const color = constellationColors[constellation];
          return (
            <Circle
              key={constellation + id}
              cx={radius * Math.sin(toRadians(azimuthDeg))}
              cy={-radius * Math.cos(toRadians(azimuthDeg))}
              r={5}
              fill={isUsed ? color : 'none'}
              stroke={color}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
    </View>
  );
}
