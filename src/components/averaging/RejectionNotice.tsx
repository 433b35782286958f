import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice } from '@/components/position/PositionNotice';
import { Notice } from '@/components/shared/Notice';
import { usePositionState } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSampleAccuracy } from '@/i18n/describeMeasurement';

interface RejectionNoticeProps {
  precisionThresholdM: number;
}

/** Says why the position cannot be recorded. It renders nothing when it can. */
export function RejectionNotice({
  precisionThresholdM,
}: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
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
      title={t('recording.waitingForAccuracy')}
      message={t(`position.rejection.${position.validation.reason}`, {
        accuracy: formatSampleAccuracy(formatters, position.sample),
        threshold: formatters.formatAccuracy(precisionThresholdM),
      })}
    />
  );
}
