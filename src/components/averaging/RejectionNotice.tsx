import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice } from '@/components/position/PositionNotice';
import { Notice } from '@/components/shared/Notice';
import { usePositionState } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';

interface RejectionNoticeProps {
  precisionThresholdM: number;
}

/** Says why the position cannot be recorded. It renders nothing when it can. */
export function RejectionNotice({ precisionThresholdM }: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatters();
  const { problem, position } = usePositionState((state) => ({
    problem: state.problem,
    position: state.position,
  }));
  if (problem) {
    return <PositionNotice />;
  }
  if (!position || position.validation.isAccepted) {
    return null;
  }
  return (
    <Notice
      intent="danger"
      title={t('recording.rejection.title')}
      message={t(`recording.rejection.${position.validation.reason}`, {
        accuracy: formatAccuracy(position.sample.horizontalAccuracyM),
        threshold: formatAccuracy(precisionThresholdM),
        fixType: t(`position.fixType.${position.sample.fixType}`),
      })}
    />
  );
}
