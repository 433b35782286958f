import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/shared/Figure';
import { Row } from '@/components/shared/Row';
import type { Guidance } from '@/domain/stakeOut/guidance';
import { useStakeFormatters } from '@/hooks/stakeOut/useStakeFormatters';
import { useFormatters } from '@/hooks/useFormatters';

import type { GoalProps } from './types';

interface GuidanceFiguresProps extends GoalProps {
  guidance: Guidance;
}

/** Deltas for a point, or chainage and offset for a line; then cut or fill, and the bearing. */
export function GuidanceFigures({ project, goal, guidance }: GuidanceFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { describeLength, formatAngle } = useFormatters();
  const { describeDelta, describeDistance } = useStakeFormatters(project);
  const station = guidance.station;
  const side = station && (station.offsetM < 0 ? 'offsetLeft' : 'offsetRight');

  return (
    <Row style={styles.figures}>
      {goal.selection.type === 'line' ? (
        <>
          <Figure
            isCentered
            label={t('stakeOut.figures.chainage')}
            {...describeLength(station?.chainageM ?? null)}
          />
          <Figure
            isCentered
            label={t(`stakeOut.figures.${side ?? 'offset'}`)}
            {...describeDistance(station ? Math.abs(station.offsetM) : null)}
          />
        </>
      ) : (
        <>
          <Figure
            isCentered
            label={t('stakeOut.figures.north')}
            {...describeDelta(guidance.northM)}
          />
          <Figure
            isCentered
            label={t('stakeOut.figures.east')}
            {...describeDelta(guidance.eastM)}
          />
        </>
      )}
      {guidance.height.status === 'known' && (
        <Figure
          isCentered
          label={t(guidance.height.cutM < 0 ? 'stakeOut.figures.fill' : 'stakeOut.figures.cut')}
          {...describeDistance(Math.abs(guidance.height.cutM))}
        />
      )}
      <View style={styles.bearing}>
        <Figure
          isCentered
          label={t('stakeOut.figures.bearing')}
          value={formatAngle(guidance.bearingDeg)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 0 },
  bearing: { flex: 0.8, flexDirection: 'row' },
});
