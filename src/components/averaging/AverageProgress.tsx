import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { countMissingSamples } from '@/domain/averaging/average';
import { useAverage } from '@/hooks/averaging/useAverage';
import { useIsPositionAccepted } from '@/hooks/position/usePosition';

import { AverageFigures } from './AverageFigures';
import { RejectionNotice } from './RejectionNotice';

interface AverageProgressProps {
  precisionThresholdM: number;
}

/** The content of a panel during an average. `AverageActions` is its footer. */
export function AverageProgress({
  precisionThresholdM,
}: AverageProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const average = useAverage();
  const isPositionAccepted = useIsPositionAccepted();
  if (!average) {
    return null;
  }
  const isWaiting = average.isRunning && !isPositionAccepted;
  const missingCount = countMissingSamples(average);
  return (
    <>
      {isWaiting && <RejectionNotice precisionThresholdM={precisionThresholdM} />}
      {average.wasRestarted && <Notice intent="info" message={t('recording.average.restarted')} />}
      {!average.isRunning && missingCount > 0 && (
        <Notice
          intent="warning"
          message={t('recording.average.missingSamples', { count: missingCount })}
        />
      )}
      <AverageFigures average={average} isCompact={isWaiting} />
    </>
  );
}
