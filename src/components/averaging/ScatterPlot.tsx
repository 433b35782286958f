import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Scatter } from '@/domain/averaging/averagePositions';
import { colors, lightPalette } from '@/theme/colors';

interface ScatterPlotProps {
  scatter: Scatter | null;
}

const PLOT_SIZE = 92;
const PLOT_RADIUS = 45;
const DOT_RADIUS = 2.5;
const MAX_DOT_COUNT = 60;
/** Keeps sub-millimetre noise from filling the plot. */
const MIN_EXTENT_M = 0.005;

/** The latest samples around their mean, with a disc of one standard deviation. North is up. */
export function ScatterPlot({ scatter }: ScatterPlotProps): ReactElement {
  const { t } = useTranslation();
  const offsets = scatter?.offsets.slice(-MAX_DOT_COUNT) ?? [];
  const stdDevM = scatter?.stdDevM ?? 0;
  const distancesM = offsets.map(({ eastM, northM }) => Math.hypot(eastM, northM));
  const extentM = Math.max(MIN_EXTENT_M, 2 * stdDevM, ...distancesM);
  const pointsPerM = (PLOT_RADIUS - 2 * DOT_RADIUS) / extentM;

  return (
    <View accessible role="img" aria-label={t('recording.average.scatterPlot')}>
      <Svg
        width={PLOT_SIZE}
        height={PLOT_SIZE}
        viewBox={`${-PLOT_SIZE / 2} ${-PLOT_SIZE / 2} ${PLOT_SIZE} ${PLOT_SIZE}`}
      >
        <Circle r={PLOT_RADIUS} fill={colors.surfaceRaised} stroke={colors.borderStrong} />
        <Circle
          r={stdDevM * pointsPerM}
          fill={lightPalette.intents.info.background}
          stroke={colors.actionOnBrand}
        />
        <Path
          d={`M${-PLOT_RADIUS} 0H${PLOT_RADIUS}M0 ${-PLOT_RADIUS}V${PLOT_RADIUS}`}
          stroke={colors.border}
        />
        {offsets.map(({ eastM, northM }, index) => (
          <Circle
            key={index}
            cx={eastM * pointsPerM}
            cy={-northM * pointsPerM}
            r={DOT_RADIUS}
            fill={colors.action}
          />
        ))}
        {scatter && <Circle r={4} fill={colors.accent} stroke={colors.surfaceRaised} />}
      </Svg>
    </View>
  );
}
