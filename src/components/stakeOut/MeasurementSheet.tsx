import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageActions } from '@/components/averaging/AverageActions';
import { AverageProgress } from '@/components/averaging/AverageProgress';
import { WriteFailureNotice } from '@/components/recording/WriteFailureNotice';
import { Sheet } from '@/components/shared/Sheet';
import { useStakeMeasurement } from '@/hooks/stakeOut/useStakeMeasurement';

import { ResultSheet } from './ResultSheet';
import type { GoalProps } from './types';

interface MeasurementSheetProps extends GoalProps {
  onClose: () => void;
}

/** Averages the position of the stake, and then shows the result. */
export function MeasurementSheet({ project, goal, onClose }: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  const { result, error, acceptAverage } = useStakeMeasurement(project, goal);

  if (result) {
    return <ResultSheet project={project} goal={goal} result={result} onClose={onClose} />;
  }
  return (
    <Sheet
      title={goal.title}
      subtitle={t('stakeOut.result.holdStill')}
      onClose={onClose}
      footer={<AverageActions onAccept={acceptAverage} />}
    >
      {error && <WriteFailureNotice error={error} onRetry={acceptAverage} />}
      <AverageProgress precisionThresholdM={project.precisionThresholdM} />
    </Sheet>
  );
}
