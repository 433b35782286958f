import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Figure } from '@/components/shared/Figure';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Row } from '@/components/shared/Row';
import type { Average } from '@/domain/averaging/average';
import { computeScatter } from '@/domain/averaging/averagePositions';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/metrics';

import { ScatterPlot } from './ScatterPlot';

interface AverageFiguresProps {
  average: Average;
  /** Leaves out the plot, to make room for a notice. */
  isCompact: boolean;
}

export function AverageFigures({ average, isCompact }: AverageFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { describeAccuracy, formatLength, formatNumber } = useFormatters();
  const { positions, settings, rejectedCount, elapsedSeconds, limitSeconds } = average;
  const scatter = useMemo(
    () => computeScatter(positions, settings.crsCode),
    [positions, settings.crsCode],
  );
  const sampleFigure = (
    <Figure
      label={t('recording.average.samples')}
      value={formatNumber(positions.length)}
      unit={t('recording.average.minimum', { count: settings.avgMinSamples })}
    />
  );

  if (isCompact) {
    return (
      <Row>
        {sampleFigure}
        <Figure label={t('recording.average.rejected')} value={formatNumber(rejectedCount)} />
        <Figure
          label={t('recording.average.time')}
          value={formatNumber(elapsedSeconds)}
          unit={t('recording.average.timeLimit', { limitSeconds })}
        />
      </Row>
    );
  }

  const antennaHeightM = positions[0]?.antennaHeightM;
  const details = [
    t('recording.average.progress', { elapsedSeconds, limitSeconds }),
    antennaHeightM !== undefined &&
      t('recording.average.antenna', { height: formatLength(antennaHeightM) }),
    rejectedCount > 0 && t('recording.average.rejectedCount', { count: rejectedCount }),
  ];
  return (
    <View style={styles.container}>
      <ScatterPlot scatter={scatter} />
      <View style={styles.figures}>
        <Row>
          {sampleFigure}
          <Figure
            label={t('recording.average.stdDev')}
            {...describeAccuracy(scatter?.stdDevM ?? null)}
          />
        </Row>
        <ProgressBar fraction={elapsedSeconds / limitSeconds} label={t('recording.average.time')} />
        <AppText variant="caption" isMuted style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, gap: spacing.sm },
  details: { fontVariant: ['tabular-nums'] },
});
