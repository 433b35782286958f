import max from 'lodash/max';
import mean from 'lodash/mean';
import min from 'lodash/min';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { Row } from '@/components/shared/Row';
import type { ProfilePoint } from '@/domain/detector/depths';
import type { Coordinate } from '@/domain/geometry/types';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/colors';

interface DepthProfileProps {
  /** At least one point has a depth. */
  points: ProfilePoint[];
}

const WIDTH = 320;
const HEIGHT = 96;
const MARGIN = 10;
const MAX_MARKER_COUNT = 40;

/** Returns the ground and the network in chart units. Without every Z, the ground is drawn level. */
function projectProfile(points: ProfilePoint[]): Record<'ground' | 'network', Coordinate[]> {
  const hasGroundZ = points.every(({ groundZ }) => groundZ !== null);
  const getGroundZ = ({ groundZ }: ProfilePoint): number => (hasGroundZ ? (groundZ ?? 0) : 0);
  const getNetworkZ = (point: ProfilePoint): number => getGroundZ(point) - (point.depthM ?? 0);
  const topZ = max(points.map(getGroundZ)) ?? 0;
  const rangeM = topZ - (min(points.map(getNetworkZ)) ?? 0);
  const lengthM = points.at(-1)?.chainageM || 1;
  const projectPoint = ({ chainageM }: ProfilePoint, z: number): Coordinate => [
    MARGIN + ((WIDTH - 2 * MARGIN) * chainageM) / lengthM,
    MARGIN + ((HEIGHT - 3 * MARGIN) * (topZ - z)) / rangeM,
  ];
  return {
    ground: points.map((point) => projectPoint(point, getGroundZ(point))),
    network: points
      .filter(({ depthM }) => depthM !== null)
      .map((point) => projectPoint(point, getNetworkZ(point))),
  };
}

export function DepthProfile({ points }: DepthProfileProps): ReactElement {
  const { t } = useTranslation();
  const { describeLength, formatLength } = useFormatters();
  const { ground, network } = projectProfile(points);
  const groundPolygon = [...ground, [WIDTH - MARGIN, HEIGHT], [MARGIN, HEIGHT]];
  const depthsM = points.flatMap(({ depthM }) => depthM ?? []);
  return (
    <Card>
      <View accessible role="img" aria-label={t('detector.profile.chart')} style={styles.chart}>
        <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
          <Polygon points={groundPolygon.join(' ')} fill={colors.surfaceMuted} />
          <Polyline points={ground.join(' ')} fill="none" stroke={colors.brand} strokeWidth={2} />
          <Polyline points={network.join(' ')} fill="none" stroke={colors.accent} strokeWidth={3} />
          {network.length <= MAX_MARKER_COUNT &&
            network.map(([x, y], index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={3.5}
                fill={colors.surfaceRaised}
                stroke={colors.brand}
                strokeWidth={2}
              />
            ))}
        </Svg>
      </View>
      <AppText variant="caption" isMuted>
        {t('detector.profile.caption', {
          count: depthsM.length,
          length: formatLength(points.at(-1)?.chainageM ?? null),
        })}
      </AppText>
      <Row>
        <Figure label={t('detector.profile.minimum')} {...describeLength(min(depthsM) ?? null)} />
        <Figure label={t('detector.profile.mean')} {...describeLength(mean(depthsM))} />
        <Figure label={t('detector.profile.maximum')} {...describeLength(max(depthsM) ?? null)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
